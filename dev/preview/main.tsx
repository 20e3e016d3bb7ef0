import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { preventScrollAfterLongPress } from './longPressDrag';
import { createPreviewNativeModules } from './native';
import { applyTextScale } from './textScale';

const MAX_PHONE_WIDTH = 500;

// A phone has its fonts bundled; a browser would fetch each on first use, perhaps offline.
document.fonts.forEach(font => void font.load());

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no #root element');
}

preventScrollAfterLongPress();

const textScale = Number(localStorage.getItem('textScale') ?? 1);
if (textScale !== 1) {
  applyTextScale(textScale);
}

// In a wide window the app runs in a phone-sized iframe, so that it measures a phone's dimensions.
createRoot(rootElement).render(
  window.innerWidth > MAX_PHONE_WIDTH ? (
    <iframe className="phone" src={location.href} title="Alaorden" />
  ) : (
    <App native={createPreviewNativeModules()} apiUrl={`${location.origin}/api`} />
  ),
);
