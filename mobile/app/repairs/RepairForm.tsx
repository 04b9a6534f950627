import { countCodePoints, normalizeText, parseRepairDescription } from '@hongdee/contract/input';
import {
  MAX_REPAIR_DESCRIPTION_LENGTH,
  MAX_REPAIR_PHOTO_COUNT,
  MIN_REPAIR_DESCRIPTION_LENGTH,
} from '@hongdee/contract/limits';
import type { TFunction } from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/app/components/Button';
import { Chip, ChipGroup } from '@/app/components/Chip';
import { ScrollBody } from '@/app/components/ScrollBody';
import { TextField } from '@/app/components/TextField';
import { showInfoToast, showSuccessToast } from '@/app/components/toast';
import { PhotoSourceBox } from '@/app/media/PhotoSourceBox';
import { useTenantNavigation } from '@/app/navigation/routes';
import { runInBackground } from '@/app/runtime/error-reporting';
import { useAppRuntime, useUserRuntime } from '@/app/runtime/runtime-context';
import { useForm } from '@/hooks/useForm';
import { useIsOnline } from '@/hooks/useIsOnline';

import { CategoryField } from './CategoryField';
import { DraftPhoto } from './DraftPhoto';
import { parseCategory } from './repair-category';
import type { RepairDraftStore } from './repair-draft';
import { appendPreset } from './repair-rules';
import { useDraftPhotoPicker } from './useDraftPhotoPicker';

/** Counts the same code points as `parseRepairDescription`. */
function formatCounter(description: string, t: TFunction): string {
  const length = countCodePoints(normalizeText(description));
  const counter = `${length}/${MAX_REPAIR_DESCRIPTION_LENGTH}`;
  if (length >= MIN_REPAIR_DESCRIPTION_LENGTH) return counter;
  return t('repairs.counterBelowMinimum', { counter, minLength: MIN_REPAIR_DESCRIPTION_LENGTH });
}

export function RepairForm({ draftStore }: { draftStore: RepairDraftStore }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const navigation = useTenantNavigation();
  const { crashReporter } = useAppRuntime().device;
  const { uploadQueue } = useUserRuntime();
  const picker = useDraftPhotoPicker(draftStore);
  const photoPaths = useStore(draftStore, (draft) => draft.photoPaths);
  const initialDraft = draftStore.getInitialState();
  const form = useForm(
    { category: parseCategory, description: parseRepairDescription },
    { category: initialDraft.category, description: initialDraft.description },
  );
  const category = parseCategory(form.inputs.category).value;
  const { description } = form.inputs;

  useEffect(() => {
    runInBackground(crashReporter, draftStore.saveChanges({ category: category ?? '', description }));
  }, [category, description, draftStore, crashReporter]);

  function queueRepair(): Promise<void> {
    return form.submitForm(
      async (values) => {
        await uploadQueue.addItem({ kind: 'repair', ...values }, await draftStore.listPhotoUris());
        runInBackground(crashReporter, draftStore.deleteDraft());
        showSuccessToast(isOnline ? t('repairs.sending') : t('repairs.queuedOffline'));
        navigation.popTo('Repairs');
      },
      // The invalid field may be scrolled out of view.
      () => showInfoToast(t('repairs.formInvalid')),
    );
  }

  return (
    <ScrollBody
      footer={
        <Button icon="send" label={t('repairs.send')} isDisabled={picker.isPicking} onPress={queueRepair} />
      }
    >
      <CategoryField
        value={category}
        isInvalid={form.errorMessages.category !== undefined}
        onChange={(value) => form.setInput('category', value)}
      />
      <TextField
        form={form}
        name="description"
        label={t('repairs.descriptionLabel')}
        placeholder={t('repairs.descriptionPlaceholder')}
        hint={formatCounter(description, t)}
        autoComplete="off"
        multiline
      />
      {category && (
        <ChipGroup>
          {t(`repairs.presets.${category}`, { returnObjects: true }).map((preset) => (
            <Chip
              key={preset}
              icon="plus"
              label={preset}
              onPress={() => form.setInput('description', appendPreset(description, preset))}
            />
          ))}
        </ChipGroup>
      )}
      {photoPaths.length > 0 && (
        <View style={styles.photos}>
          {photoPaths.map((path, index) => (
            <DraftPhoto
              key={path}
              path={path}
              number={index + 1}
              onRemove={() => draftStore.removePhoto(path)}
            />
          ))}
        </View>
      )}
      <PhotoSourceBox
        title={t('repairs.photoCounter', { photoCount: photoPaths.length, limit: MAX_REPAIR_PHOTO_COUNT })}
        hint={t('repairs.photoHint')}
        picker={picker}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap' },
});
