import { z } from 'zod/v3';
import type { SavedShare, SplitItem, SplitPerson } from '../types/split';
import { MAX_AMOUNT } from './money';
import {
  MAX_SPLIT_ITEM_COUNT,
  MAX_SPLIT_PERSON_COUNT,
  MIN_SPLIT_PERSON_COUNT,
} from './splitLimits';

const amountSchema = z.number().int().nonnegative().safe();

/** The parsed JSON of the column `splits.people`. */
export const splitPeopleSchema: z.ZodType<SplitPerson[]> = z
  .object({
    id: z.string(),
    name: z.string(),
    ordinal: z.number().int().min(1).max(MAX_SPLIT_PERSON_COUNT),
  })
  .array()
  .min(MIN_SPLIT_PERSON_COUNT)
  .max(MAX_SPLIT_PERSON_COUNT);

/** The parsed JSON of the column `splits.items`. */
export const splitItemsSchema: z.ZodType<SplitItem[]> = z
  .object({
    id: z.string(),
    name: z.string(),
    amount: amountSchema.max(MAX_AMOUNT),
    personIds: z.string().array().max(MAX_SPLIT_PERSON_COUNT),
  })
  .array()
  .max(MAX_SPLIT_ITEM_COUNT);

/** The parsed JSON of the column `splits.shares`. */
export const splitSharesSchema: z.ZodType<SavedShare[]> = z
  .object({
    personId: z.string(),
    name: z.string(),
    amount: amountSchema,
    paidAmount: amountSchema,
  })
  .array()
  .min(MIN_SPLIT_PERSON_COUNT)
  .max(MAX_SPLIT_PERSON_COUNT);
