import type { paths } from './schema'

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete'

export type PathWithMethod<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never
}[keyof paths]

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method]

type JsonContent<Holder> = Holder extends { content: { 'application/json': infer Body } }
  ? Body
  : undefined

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: infer Parameters; requestBody?: infer Body }
    ? Omit<Parameters, 'header' | 'cookie'> & {
        body?: JsonContent<Body>
        headers?: Record<string, string>
      }
    : never
