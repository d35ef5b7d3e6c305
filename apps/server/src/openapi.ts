import { type Operation, operations } from '@garson/contract';
import { REFUSAL_STATUS } from '@garson/domain';
import * as z from 'zod';

function json(description: string, schema: object): object {
  return { description, content: { 'application/json': { schema } } };
}

// Amounts are plain integers on the wire, which is what a schema's input side describes.
function schemaOf(type: z.ZodType): object {
  const { $schema: _, ...schema } = z.toJSONSchema(type, { io: 'input', unrepresentable: 'any' });
  return schema;
}

function pathOf(operationId: string, { summary, kind, access, live, input, result }: Operation): object {
  return {
    post: {
      operationId,
      summary,
      tags: [operationId.split('.')[0]],
      'x-kind': kind,
      'x-access': access,
      'x-live': live !== undefined,
      security: access === 'public' || access === 'guest' ? [] : [{ bearer: [] }],
      requestBody: { required: true, ...json('The input.', schemaOf(input)) },
      responses: {
        200: json('The result.', schemaOf(result)),
        '4XX': json('A refusal.', { $ref: '#/components/schemas/Refusal' }),
      },
    },
  };
}

export function openApiDocument(): object {
  const table: Record<string, Operation> = operations;
  const refusal = z.object({
    code: z.enum(Object.keys(REFUSAL_STATUS)),
    message: z.string(),
    lineIndex: z.int().optional(),
  });
  return {
    openapi: '3.1.0',
    info: {
      title: 'Garson POS',
      version: '1',
      description: 'Amounts are integer kuruş, and times are epoch milliseconds.',
    },
    paths: {
      '/auth/login': pathOf('auth.login', operations['session.signIn']),
      ...Object.fromEntries(
        Object.entries(table).map(([name, operation]) => [`/api/${name}`, pathOf(name, operation)]),
      ),
    },
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: { Refusal: schemaOf(refusal) },
    },
  };
}
