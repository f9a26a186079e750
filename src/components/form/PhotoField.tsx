import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';

import { PhotoPreview } from '@/components/PhotoPreview';
import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import type { PhotoSource } from '@/services/photos';

import type { LedgerForm } from './useLedgerForm';
import { useRecoveredDraft, useUnsavedPhotoCleanup } from './usePhotoLifecycle';
import { usePhotoPicker } from './usePhotoPicker';

/** Edits the form's `photoUri`. It takes the whole form, whose draft it keeps while picking. */
export function PhotoField<Values extends FieldValues & { photoUri: string | null }, Output>({
  form,
}: {
  form: LedgerForm<Values, Output>;
}): ReactElement {
  const { field } = useController({ control: form.control, name: 'photoUri' as FieldPath<Values> });
  const photoPath: string | null = field.value;
  const { isCameraDenied, isPicking, hasFailed, pickPhoto } = usePhotoPicker();
  useUnsavedPhotoCleanup(photoPath);
  useRecoveredDraft((values) =>
    form.reset({ ...form.getValues(), ...values }, { keepDefaultValues: true }),
  );

  async function addPhoto(source: PhotoSource): Promise<void> {
    const pickedPath = await pickPhoto(source, form.getValues());
    if (pickedPath !== null) field.onChange(pickedPath);
  }

  return (
    <Column gap="sm">
      {photoPath !== null && <PhotoPreview photoPath={photoPath} />}
      <EqualColumns minimumWidth={145}>
        {!isCameraDenied && (
          <Button
            icon="camera-outline"
            title="Take photo"
            disabled={isPicking}
            onPress={() => form.trackPendingEdit(addPhoto('camera'))}
          />
        )}
        <Button
          icon="images-outline"
          title="Choose photo"
          disabled={isPicking}
          onPress={() => form.trackPendingEdit(addPhoto('library'))}
        />
      </EqualColumns>
      {photoPath !== null && (
        <Button variant="quiet" title="Remove photo" onPress={() => field.onChange(null)} />
      )}
      {isPicking && (
        <Text variant="secondary" color="muted">
          Adding photo…
        </Text>
      )}
      {isCameraDenied && (
        <Text variant="secondary" color="muted">
          The camera is off for Kintsugi in your phone’s settings.
        </Text>
      )}
      <FieldError message={hasFailed ? "Couldn't add that photo, try again" : undefined} />
    </Column>
  );
}
