import { z } from 'zod';

import { createOptionalPercentSchema } from '../calculators/inputSchemas';
import { MAXIMUM_RATE_PERCENT } from '../calculators/loan';
import { imageNameSchema } from '../images/imageName';
import {
  calendarDateSchema,
  currencySchema,
  idSchema,
  nameSchema,
  positiveCentsSchema,
} from '../records/fieldSchemas';

export const SCENE_NAMES = ['lake', 'sailboat', 'house', 'road', 'mountains', 'city'] as const;
export const COVER_COLOR_NAMES = ['violet', 'blue', 'teal', 'orange', 'rose', 'slate'] as const;

/** Each has an Ionicons glyph, `<name>-outline`. */
export const COVER_ICON_NAMES = [
  'flag',
  'umbrella',
  'home',
  'car',
  'airplane',
  'school',
  'heart',
  'gift',
  'restaurant',
  'hammer',
  'briefcase',
  'paw',
] as const;

const coverSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('scene'), scene: z.enum(SCENE_NAMES) }),
  z.object({
    kind: z.literal('color'),
    color: z.enum(COVER_COLOR_NAMES),
    icon: z.enum(COVER_ICON_NAMES),
  }),
]);

export const goalSchema = z.object({
  id: idSchema,
  title: nameSchema,
  tier: z.enum(['nearTerm', 'stretch', 'vision']),
  /** The currency of `targetCents`, which a change of the home currency must not reinterpret. */
  currency: currencySchema,
  targetCents: positiveCentsSchema,
  targetDate: calendarDateSchema.nullable(),
  /** Nominal, compounded monthly. */
  annualRatePercent: createOptionalPercentSchema(MAXIMUM_RATE_PERCENT),
  linkedAccountIds: z.array(idSchema),
  /** Shown when there is no image, or its file is missing. */
  cover: coverSchema,
  imageName: imageNameSchema.nullable(),
  achievedAt: z.int().nullable(),
  celebratedAt: z.int().nullable(),
});

export const goalFormSchema = goalSchema.omit({ id: true, achievedAt: true, celebratedAt: true });

export type Goal = z.infer<typeof goalSchema>;
export type GoalFormValues = z.infer<typeof goalFormSchema>;
export type SceneName = (typeof SCENE_NAMES)[number];
export type CoverColorName = (typeof COVER_COLOR_NAMES)[number];

export const GOAL_TIER_LABELS: Record<Goal['tier'], string> = {
  nearTerm: 'Near-term',
  stretch: 'Stretch',
  vision: 'Vision',
};
