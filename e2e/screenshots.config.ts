import baseConfig, {PREVIEW_SERVER} from './playwright.config';

export default {...baseConfig, testMatch: 'screenshots.ts', webServer: PREVIEW_SERVER};
