import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { TextBox } from '../../components/form/TextBox';
import { useDismissGuard } from '../../navigation/dismissGuard';
import { savePacketOptions } from '../../state/packet/savePacketOptions';
import { useCommandContext } from '../common/useCommandContext';

export type CoverNoteHandle = {
  /** Saves what was typed. Returns false, and shows the reason, when it cannot. */
  saveCoverNote: () => boolean;
};

type CoverNoteFieldProps = { claimId: string; initialText: string; ref: Ref<CoverNoteHandle> };

const WRITE_FAILED_MESSAGE =
  'Your note isn’t saved yet. Free up storage on your phone and try again.';

/** Saves on blur, on leaving the screen and when the app goes to the background, not on each key. */
export function CoverNoteField({ claimId, initialText, ref }: CoverNoteFieldProps): ReactElement {
  const context = useCommandContext();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const unsavedTextRef = useRef<string>(undefined);

  const saveCoverNote = useCallback(() => {
    if (unsavedTextRef.current === undefined) return true;
    const result = savePacketOptions(context, claimId, { coverNote: unsavedTextRef.current });
    if (result.ok) {
      unsavedTextRef.current = undefined;
      setError(undefined);
    } else {
      setError(result.errorCode === 'invalidInput' ? result.message : WRITE_FAILED_MESSAGE);
      context.services.toaster.showError('Could not save the cover note');
    }
    return result.ok;
  }, [context, claimId]);

  useImperativeHandle(ref, () => ({ saveCoverNote }), [saveCoverNote]);
  useDismissGuard(() => !saveCoverNote());
  useEffect(() => {
    const removeListener = context.services.appLifecycle.addStateListener(saveCoverNote);
    return () => {
      removeListener();
      saveCoverNote();
    };
  }, [context, saveCoverNote]);

  function changeText(nextText: string): void {
    unsavedTextRef.current = nextText;
    setText(nextText);
  }

  return (
    <TextBox
      label="Cover note"
      placeholder="What you are asking for"
      hint="Optional. Add your name and how to reach you."
      multiline
      value={text}
      error={error}
      onChangeText={changeText}
      onBlur={saveCoverNote}
    />
  );
}
