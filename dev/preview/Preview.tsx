import type { ComponentProps, ReactNode } from 'react';

import { useWindowDimensions } from 'react-native';

import { App } from '@/app/App';

import { PhoneStatusBar } from './PhoneStatusBar';
import { panelSections } from './panelSections';

const WIDE_WINDOW_MIN_WIDTH = 820;

/** Fills a narrow window with the app; frames it beside the panel in a wide one. */
export function Preview(props: ComponentProps<typeof App>): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
  return (
    <div className={isWide ? 'preview wide' : 'preview'}>
      <div className="phone">
        <App {...props} />
        <PhoneStatusBar />
      </div>
      {isWide && (
        <aside aria-label="Preview controls">
          <h1>Cartside preview</h1>
          <p>
            These controls stand in for the phone. Reload to restart the app.
          </p>
          {panelSections.map(({ title, Section }) => (
            <section key={title}>
              <h2>{title}</h2>
              <Section />
            </section>
          ))}
        </aside>
      )}
    </div>
  );
}
