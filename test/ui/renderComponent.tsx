import { render } from '@testing-library/react-native';

import { OverlayHost } from '@/components/ui/OverlayHost';

/** Renders `element` with translations and a host for sheets and dialogs. */
export function renderComponent(element) {
  return render(element, { wrapper: OverlayHost });
}
