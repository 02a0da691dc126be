import type {ExternalIds} from '@foyer/core/catalogue/ids';
import {daySchema, hasDayPrecision, type PartialDate} from '@foyer/core/dates';
import {mapValues} from 'es-toolkit';
import {
  type Claim,
  nonDeprecatedPropertyClaims,
  type Snak,
  truthyPropertyClaims,
} from 'wikibase-sdk';
import {z} from 'zod';
import {allowUnknown, textSchema} from '../fields';
import {EXTERNAL_ID_PROPERTIES} from './identifiers';

const YEAR_PRECISION = 9;

const termSchema = z.object({value: textSchema}).transform(term => term.value);
/** `mul` holds a name that is the same in many languages, often in place of the English one. */
const termsSchema = z.object({en: allowUnknown(termSchema), mul: allowUnknown(termSchema)});

export const itemSchema = z.object({
  id: z.string(),
  labels: allowUnknown(termsSchema),
  descriptions: allowUnknown(termsSchema),
  aliases: z.record(z.string(), z.array(termSchema)).catch({}),
  sitelinks: allowUnknown(z.object({enwiki: z.object({title: textSchema})})),
  // An item has hundreds of statements. The values that are read are validated one by one.
  claims: z.record(z.string(), z.custom<Claim[]>(Array.isArray)).catch({}),
});
export type Item = z.infer<typeof itemSchema>;

export const itemIdSchema = z
  .object({'numeric-id': z.int()})
  .transform(value => `Q${value['numeric-id']}`);

export const itemUriSchema = z.string().transform(uri => uri.slice(uri.lastIndexOf('/') + 1));

/** Keeps a time value's precision. A decade or a century is not a date. */
export const dateSchema: z.ZodType<PartialDate> = z
  .object({time: z.string().regex(/^\+\d{4}-\d\d-\d\dT/), precision: z.int().min(YEAR_PRECISION)})
  .transform(({time, precision}) => {
    const parts = time.slice(1, time.indexOf('T')).split('-');
    return parts
      .slice(0, precision - YEAR_PRECISION + 1)
      .join('-')
      .replace(/-00.*/, '');
  })
  .refine(date => !hasDayPrecision(date) || daySchema.safeParse(date).success);

function parseSnak<T>(snak: Snak, schema: z.ZodType<T>): T | undefined {
  return snak.snaktype === 'value' ? schema.safeParse(snak.datavalue.value).data : undefined;
}

export function getClaims(item: Item, property: string): Claim[] {
  return nonDeprecatedPropertyClaims(item.claims[property] ?? []);
}

export function getClaimValue<T>(claim: Claim, schema: z.ZodType<T>): T | undefined {
  return parseSnak(claim.mainsnak, schema);
}

export function getQualifiers<T>(claim: Claim, property: `P${number}`, schema: z.ZodType<T>): T[] {
  return (claim.qualifiers?.[property] ?? []).flatMap(snak => parseSnak(snak, schema) ?? []);
}

/** Returns the values of every rank but deprecated. */
export function getValues<T>(item: Item, property: string, schema: z.ZodType<T>): T[] {
  return getClaims(item, property).flatMap(claim => getClaimValue(claim, schema) ?? []);
}

/** Returns the values of preferred rank if there are any, else those of normal rank. */
export function getBestValues<T>(item: Item, property: string, schema: z.ZodType<T>): T[] {
  return truthyPropertyClaims(getClaims(item, property)).flatMap(
    claim => getClaimValue(claim, schema) ?? [],
  );
}

export function getItemIds(item: Item, ...properties: string[]): string[] {
  return properties.flatMap(property => getValues(item, property, itemIdSchema));
}

export function getItemName({labels}: Item): string | undefined {
  return labels?.en ?? labels?.mul;
}

export function getExternalIds(item: Item): ExternalIds {
  return {
    ...mapValues(
      EXTERNAL_ID_PROPERTIES,
      property => property && getBestValues(item, property, textSchema)[0],
    ),
    wikidata: item.id,
    wikipedia: item.sitelinks?.enwiki.title,
  };
}
