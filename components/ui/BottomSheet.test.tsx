import { useState } from 'react';

import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '@/test/ui/renderComponent';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { TextField } from './TextField';

function NoteEditor() {
  const [isOpen, setIsOpen] = useState(false);
  const [note, setNote] = useState('');

  return (
    <>
      <Button
        label="Add note"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title="New note"
        hasUnsavedInput={note !== ''}
        onClose={() => setIsOpen(false)}
      >
        <TextField
          label="Note"
          value={note}
          onChangeText={setNote}
        />
      </BottomSheet>
    </>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openSheet({ note = '' } = {}) {
  renderComponent(<NoteEditor />);
  pressButton('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

describe('BottomSheet', () => {
  it('hides the screen behind it from assistive technology', () => {
    openSheet();

    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });

  it('closes without confirmation when there is no unsaved input', () => {
    openSheet();

    pressButton('Close');

    expect(screen.getByRole('button', { name: 'Add note' })).toBeOnTheScreen();
  });

  it('keeps unsaved input when the user declines to discard it', () => {
    openSheet({ note: 'Flat tire' });

    pressButton('Close');
    pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Flat tire');
  });

  it('reopens without the dialog after the user discarded input', () => {
    openSheet({ note: 'Flat tire' });

    pressButton('Close');
    pressButton('Discard changes');
    pressButton('Add note');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});
