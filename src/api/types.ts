import type { components, paths } from './schema';

export type ApiSchemas = components['schemas'];

type Method = 'get' | 'post' | 'delete';

export type ApiPath<TMethod extends Method> = {
  [TPath in keyof paths]: paths[TPath][TMethod] extends object ? TPath : never;
}[keyof paths];

export type RequestBody<TPath extends ApiPath<'post'>> =
  paths[TPath]['post']['requestBody']['content']['application/json'];

export type ResponseBody<TMethod extends Method, TPath extends keyof paths> = paths[TPath][TMethod] extends {
  responses: { 200: { content: { 'application/json': infer TBody } } };
}
  ? TBody
  : undefined;
