import assert from 'node:assert/strict';
import {
  Type,
  type Static,
  type TNull,
  type TSchema,
  type TSchemaOptions,
  type TUnion,
  type TUnsafe,
} from 'typebox';

export const Uuid = Type.String({format: 'uuid'});
export const Instant = Type.String({format: 'date-time'});
export const CalendarDate = Type.String({format: 'date'});
export const IdParameters = Type.Object({id: Uuid});
export const NoContent = Type.Null({description: 'No content'});

/** Returns a `$ref` to the component `schema` that keeps its static type. */
export function createReference<Schema extends TSchema>(
  schema: Schema,
  options: TSchemaOptions = {},
): TUnsafe<Static<Schema>> {
  assert('$id' in schema, 'schema must have an $id');
  return Type.Unsafe<Static<Schema>>({...options, $ref: `${String(schema.$id)}#`});
}

export function allowNull<Schema extends TSchema>(
  schema: Schema,
  options: TSchemaOptions = {},
): TUnion<[TNull, Schema]> {
  return Type.Union([Type.Null(), schema], options);
}
