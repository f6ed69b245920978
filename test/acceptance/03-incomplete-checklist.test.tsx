import { screen } from '@testing-library/react-native';

import { CART_ITEM_LABELS } from '@/dev/browser/inspectionSteps';
import {
  fillInspection,
  getSubmitButton,
  pressCheckboxes,
  renderCheckIn,
} from '@/test/ui/inspectionActions';

it.each(CART_ITEM_LABELS)(
  'disables Submit until "%s" is checked',
  async (uncheckedLabel) => {
    await renderCheckIn();

    await fillInspection(
      CART_ITEM_LABELS.filter((label) => label !== uncheckedLabel)
    );

    expect(getSubmitButton()).toBeDisabled();
    expect(
      screen.getByText(`Check “${uncheckedLabel}” to finish`)
    ).toBeOnTheScreen();

    await pressCheckboxes([uncheckedLabel]);

    expect(getSubmitButton()).toBeEnabled();
  }
);
