import openApiDocument from '../../../openapi.json' with { type: 'json' };

/** Replaces each `$ref` with the schema that it names. */
function inlineReferences(node) {
  return JSON.parse(JSON.stringify(node), (_key, value) =>
    value?.$ref ? inlineReferences(openApiDocument.components.schemas[value.$ref.split('/').at(-1)]) : value,
  );
}

/** Every operation of openapi.json. */
export const operations = Object.entries(inlineReferences(openApiDocument.paths)).flatMap(
  ([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      parameters: [],
      ...operation,
      method,
      path,
      securitySchemes: operation.security.flatMap(Object.keys),
      bodySchema: operation.requestBody?.content['application/json']?.schema,
      isIdempotentWrite: operation.parameters?.some(({ name }) => name === 'idempotency-key') ?? false,
    })),
);

export const authenticatedOperations = operations.filter(({ securitySchemes }) => securitySchemes.length > 0);
