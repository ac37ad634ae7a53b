import './preview.css';

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { BrowserApp } from './browser/BrowserApp';
import { DesktopPreview } from './desktop/DesktopPreview';
import { parsePreviewParameters } from './previewParameters';

const DESKTOP_MIN_WIDTH = 960;

const parseResult = parsePreviewParameters(window.location.search);

/** The app fills a narrow window. A wide window shows it in a phone-sized frame beside a control panel. */
export function Preview(): ReactElement {
  const { width } = useWindowDimensions();

  if (!parseResult.isValid) {
    return (
      <div className="parameter-errors" role="alert">
        <h1>Invalid preview parameters</h1>
        <ul>
          {parseResult.errors.map((error) => (
            <li key={error}>{error}</li>
          ))}
        </ul>
        <a href={window.location.pathname}>Open the preview with its defaults</a>
      </div>
    );
  }
  return width >= DESKTOP_MIN_WIDTH ? <DesktopPreview /> : <BrowserApp parameters={parseResult.parameters} />;
}
