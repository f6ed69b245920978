import { createElement } from 'react';

import { registerRootComponent } from 'expo';

import { Preview } from './preview/Preview';
import { launchPreview } from './preview/launchPreview';

void launchPreview().then(({ services, sessionManager }) =>
  registerRootComponent(() =>
    createElement(Preview, { services, sessionManager })
  )
);
