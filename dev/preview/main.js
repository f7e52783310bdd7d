import '@fontsource-variable/inter';
import './preview.css';

const DESKTOP_MIN_WIDTH = 800;

// At desktop width the page frames a second, phone-width copy of itself.
if (window.innerWidth >= DESKTOP_MIN_WIDTH) {
  import('./Workbench').then(({ renderWorkbench }) => renderWorkbench());
} else {
  import('./phone').then(({ renderPhoneApp }) => renderPhoneApp());
}
