import {readdirSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {runReactNative} from './commands';

interface CliConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(name => /^android$|\.podspec$/.test(name));
}

export function checkAutolinking(): string[] {
  const config = JSON.parse(runReactNative(['config'])) as CliConfig;
  const libraryNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  console.log(`  ${libraryNames.length} native libraries`);
  return libraryNames.flatMap(name =>
    ['android', 'ios']
      .filter(platform => !config.dependencies[name]?.platforms[platform])
      .map(platform => `${name} is not autolinked on ${platform}`),
  );
}
