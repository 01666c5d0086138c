import { zodResolver } from '@hookform/resolvers/zod';
import {
  type CallableRequest,
  displayNameSchema,
  formatInteger,
  usualStepsTextSchema,
} from '@stakewalk/domain';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '@/context/ServicesContext';
import { useProfile } from '@/hooks/useProfile';
import { useServerMutation } from '@/hooks/useServerMutation';
import { callFunction } from '@/services/firebase/firebaseClient';

const profileFormSchema = z.object({
  displayName: displayNameSchema,
  usualSteps: usualStepsTextSchema,
});

export type ProfileForm = ReturnType<typeof useProfileForm>;

export function useProfileForm(onSaved: () => void) {
  const { firebase } = useServices();
  const { displayName, usualSteps } = useProfile();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: displayName ?? '',
      usualSteps: usualSteps === null ? '' : formatInteger(usualSteps),
    },
  });
  const save = useServerMutation(
    (request: CallableRequest<'updateProfile'>) => callFunction(firebase, 'updateProfile', request),
    { onSuccess: onSaved },
  );
  return {
    control,
    setFocus,
    hasChanges: formState.isDirty,
    isSaving: save.isPending,
    error: save.error,
    submit: () => void handleSubmit((request) => save.mutate(request))(),
  };
}
