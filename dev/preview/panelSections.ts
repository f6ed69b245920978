/// <reference types="expo/types/metro-require" />
import type { ComponentType } from 'react';

interface PanelSection {
  title: string;
  Section: ComponentType;
  /** Added to `window.cartside`, for browser tests. */
  controls?: object;
}

const sectionFiles = require.context('./sections', false, /Section\.tsx$/);

/** Each file exports the component of its name, and optionally `controls`. */
export const panelSections = sectionFiles
  .keys()
  .map<PanelSection>((filePath) => {
    const componentName = filePath.slice('./'.length, -'.tsx'.length);
    const { [componentName]: Section, controls } = sectionFiles(filePath);
    const title = componentName
      .split(/(?=[A-Z])/)
      .slice(0, -1)
      .join(' ');
    return { title, Section, controls };
  });
