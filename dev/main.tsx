import {createRoot} from 'react-dom/client';
import {parsePreviewOptions} from './preview/previewOptions';
import {startPreviewApp} from './preview/startPreviewApp';
import {Workbench} from './preview/Workbench';

const MIN_WORKBENCH_WIDTH_PX = 820;

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}

// The workbench loads this page again in a phone-sized frame, which takes the other branch.
if (window.innerWidth >= MIN_WORKBENCH_WIDTH_PX) {
  createRoot(container).render(<Workbench />);
} else {
  void startPreviewApp(container, parsePreviewOptions(window.location.search));
}
