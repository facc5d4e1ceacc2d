import { useState, type ReactElement } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Column';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { AppText } from '@/components/ui/AppText';
import { Surface } from '@/components/ui/Surface';
import { COVER_COLORS, SCENES } from '@/constants/goalCovers';
import type { SchemaForm } from '@/hooks/forms/useSchemaForm';
import { useGoalPhotos } from '@/hooks/goals/useGoalPhotos';
import {
  COVER_COLOR_NAMES,
  COVER_ICON_NAMES,
  SCENE_NAMES,
  type GoalFormValues,
} from '@/lib/goals/goal';

import { CoverOptionGrid } from './CoverOptionGrid';
import { GoalCover } from './GoalCover';

export function CoverField({ form }: { form: SchemaForm<GoalFormValues> }): ReactElement {
  const { importPhoto } = useGoalPhotos();
  const [isPicking, setIsPicking] = useState(false);
  const { cover, imageName } = form.values;
  const hasPhoto = imageName !== null;
  const sceneCover = !hasPhoto && cover.kind === 'scene' ? cover : null;
  const colorCover = !hasPhoto && cover.kind === 'color' ? cover : null;

  function selectCover(selectedCover: GoalFormValues['cover']): void {
    form.setValue('cover', selectedCover);
    form.setValue('imageName', null);
  }

  async function pickPhoto(): Promise<void> {
    setIsPicking(true);
    const pickedImageName = await importPhoto();
    if (pickedImageName !== null) form.setValue('imageName', pickedImageName);
    setIsPicking(false);
  }

  return (
    <Column gap="sm">
      <SectionHeader title="Cover" />
      {hasPhoto && (
        <Surface isFlush>
          <GoalCover goal={form.values} size="wide" />
        </Surface>
      )}
      <Column>
        <CoverOptionGrid
          label="Scene"
          options={SCENE_NAMES.map((scene) => ({
            label: SCENES[scene].label,
            cover: { kind: 'scene', scene },
            isSelected: scene === sceneCover?.scene,
          }))}
          onSelect={selectCover}
        />
        <CoverOptionGrid
          label="Color"
          options={COVER_COLOR_NAMES.map((color) => ({
            label: COVER_COLORS[color].label,
            cover: { kind: 'color', color, icon: colorCover?.icon ?? 'flag' },
            isSelected: color === colorCover?.color,
          }))}
          onSelect={selectCover}
        />
      </Column>
      {colorCover && (
        <>
          <AppText variant="caption">Icon</AppText>
          <CoverOptionGrid
            label="Icon"
            options={COVER_ICON_NAMES.map((icon) => ({
              label: icon,
              cover: { ...colorCover, icon },
              isSelected: icon === colorCover.icon,
            }))}
            onSelect={selectCover}
          />
        </>
      )}
      <ActionButton
        label={hasPhoto ? 'Choose another photo' : 'Choose a photo'}
        icon="image-outline"
        variant="secondary"
        isBusy={isPicking}
        onPress={() => void pickPhoto()}
      />
    </Column>
  );
}
