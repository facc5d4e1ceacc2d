import { z } from 'zod';

export const filingStatusSchema = z.enum([
  'single',
  'marriedJoint',
  'marriedSeparate',
  'headOfHousehold',
]);

export type FilingStatus = z.infer<typeof filingStatusSchema>;

export const FILING_STATUS_LABELS: Record<FilingStatus, string> = {
  single: 'Single',
  marriedJoint: 'Married, joint',
  marriedSeparate: 'Married, separate',
  headOfHousehold: 'Head of household',
};

export const FILING_STATUS_OPTIONS = filingStatusSchema.options.map((value) => ({
  value,
  label: FILING_STATUS_LABELS[value],
}));
