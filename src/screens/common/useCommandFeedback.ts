import { useMemo } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/ServicesContext';
import type { CommandFailure, CommandResult } from '../../state/commandResult';

export type CommandFeedback = {
  /** Plays the save haptic, with a toast when `title` is given. */
  reportSuccess: (title?: string) => void;
  /** Opens Upgrade for a Pro gate, and shows any other failure as a toast. */
  reportFailure: (failure: CommandFailure) => void;
  /** Calls `reportSuccess` without a title, or `reportFailure`. */
  reportResult: (result: CommandResult) => void;
  /** Like `reportFailure`, but puts the message under its field or above the form's buttons. */
  reportFormFailure: <Values extends FieldValues, Output>(
    failure: CommandFailure,
    form: UseFormReturn<Values, unknown, Output>,
  ) => void;
};

const WRITE_FAILED_MESSAGE = 'This was not saved. Free up phone storage and try again.';
const RECORD_NOT_FOUND_MESSAGE = 'This record no longer exists';

function isFieldName<Values extends FieldValues>(
  name: string | undefined,
  values: Values,
): name is FieldPath<Values> {
  return name !== undefined && name in values;
}

export function useCommandFeedback(): CommandFeedback {
  const { toaster, haptics } = useServices();
  const navigation = useNavigation();

  return useMemo(() => {
    function reportFailure(failure: CommandFailure): void {
      switch (failure.errorCode) {
        case 'proRequired':
          return navigation.openRoute({ name: 'upgrade', proFeature: failure.proFeature });
        case 'invalidInput':
          return toaster.showError(failure.message);
        case 'recordNotFound':
          return toaster.showError(RECORD_NOT_FOUND_MESSAGE);
        case 'writeFailed':
          return toaster.showError('Could not save');
      }
    }

    function reportSuccess(title?: string): void {
      haptics.playLightImpact();
      if (title !== undefined) toaster.showSuccess(title);
    }

    return {
      reportSuccess,
      reportFailure,
      reportResult: (result) => (result.ok ? reportSuccess() : reportFailure(result)),
      reportFormFailure: (failure, form) => {
        if (failure.errorCode !== 'invalidInput') {
          reportFailure(failure);
          if (failure.errorCode === 'writeFailed')
            form.setError('root', { message: WRITE_FAILED_MESSAGE });
          return;
        }
        const { fieldName, message } = failure;
        if (isFieldName(fieldName, form.getValues()))
          form.setError(fieldName, { message }, { shouldFocus: true });
        else form.setError('root', { message });
      },
    };
  }, [toaster, haptics, navigation]);
}
