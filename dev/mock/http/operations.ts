import Ajv, { type ErrorObject } from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import type { Request } from 'express';
import type { operations } from '@/types/api.generated';
import openApiDocument from '../../../server/openapi.json';
import { ValidationError } from './problems';

export type OperationId = keyof operations;

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : never;
type Responses<Id extends OperationId> = operations[Id]['responses'];

export type OperationResult<Id extends OperationId> = JsonContent<Responses<Id>[keyof Responses<Id>]>;

export interface OperationInput<Id extends OperationId> {
  params: NonNullable<operations[Id]['parameters']['path']>;
  query: NonNullable<operations[Id]['parameters']['query']>;
  body: JsonContent<operations[Id]['requestBody']>;
}

export interface Operation<Id extends OperationId> {
  method: 'get' | 'head' | 'post' | 'patch' | 'put';
  /** In OpenAPI syntax: `/tasks/{id}`. */
  path: string;
  successStatus: number;
  /** Validates the request against the operation's schemas, or throws a 422. */
  parseInput(request: Request): OperationInput<Id>;
}

interface OperationDeclaration {
  operationId: string;
  parameters?: { name: string; required: boolean; schema: object }[];
  requestBody?: { content: Record<string, { schema: object }> };
  responses: object;
}

const PATHS: Record<string, Record<string, OperationDeclaration>> = openApiDocument.paths;

const parameterValidator = addFormats(new Ajv({ strict: false, coerceTypes: 'array', useDefaults: true }));
const bodyValidator = addFormats(new Ajv({ strict: false }));

/** The server trims text before it validates, which OpenAPI cannot express. */
function trimText(this: unknown, key: string, value: unknown): unknown {
  const isTrimmed = typeof value === 'string' && key !== 'password' && !Array.isArray(this);
  return isTrimmed ? value.trim() : value;
}

function getFieldName({ instancePath, params }: ErrorObject): string {
  const property: string | undefined = params.missingProperty ?? params.additionalProperty;
  return [...instancePath.split('/'), property].filter(Boolean).join('.') || 'body';
}

/** Returns a copy of `input` with trimmed text, converted types and default values. */
function parseValue<Value>(validator: Ajv, schema: object, input: unknown): Value {
  const value: unknown = JSON.parse(JSON.stringify(input), trimText);
  if (validator.validate<Value>(schema, value)) return value;
  throw new ValidationError(
    (validator.errors ?? []).map((error) => ({ field: getFieldName(error), message: error.message ?? '' })),
  );
}

function createInputParser<Id extends OperationId>({
  parameters = [],
  requestBody,
}: OperationDeclaration): Operation<Id>['parseInput'] {
  const parameterSchema = {
    properties: Object.fromEntries(parameters.map(({ name, schema }) => [name, schema])),
    required: parameters.filter(({ required }) => required).map(({ name }) => name),
  };
  const bodySchema = {
    ...requestBody?.content['application/json']?.schema,
    components: openApiDocument.components,
  };

  return ({ headers, query, params, body = {} }) => ({
    params: { ...params } as OperationInput<Id>['params'],
    query: parseValue(parameterValidator, parameterSchema, { ...headers, ...query, ...params }),
    body: parseValue(bodyValidator, bodySchema, Buffer.isBuffer(body) ? {} : body),
  });
}

/** Reads an operation's method, path, status and request schemas from the server's OpenAPI file. */
export function getOperation<Id extends OperationId>(operationId: Id): Operation<Id> {
  for (const [path, declarationsByMethod] of Object.entries(PATHS)) {
    for (const [method, declaration] of Object.entries(declarationsByMethod)) {
      if (declaration.operationId !== operationId) continue;
      return {
        method: method as Operation<Id>['method'],
        path,
        successStatus: Number(Object.keys(declaration.responses)[0]),
        parseInput: createInputParser(declaration),
      };
    }
  }
  throw new Error(`server/openapi.json has no operationId "${operationId}"; run npm run generate:api.`);
}
