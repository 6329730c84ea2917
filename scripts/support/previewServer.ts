import type { ClientRequest } from 'node:http';
import path from 'node:path';
import type { Connect, InlineConfig, Plugin } from 'vite';
import type { MailMessage } from '../../dev/mail';
import {
  API_PATH,
  MAIL_PATH,
  SOCKET_TOKEN_PARAMETER,
} from '../../dev/preview/routes';
import { PROJECT_DIRECTORY } from './environment';

interface PreviewOptions {
  port: number;
  apiUrl: string;
  mailMessages: MailMessage[];
}

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

function moveTokenToHeader(request: ClientRequest): void {
  const url = new URL(request.path, 'http://localhost');
  const token = url.searchParams.get(SOCKET_TOKEN_PARAMETER);
  request.path = url.pathname;
  request.setHeader('Authorization', `Bearer ${token}`);
}

function createMailPlugin(messages: MailMessage[]): Plugin {
  function addRoute({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(MAIL_PATH, (_request, response) => {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(messages));
    });
  }
  return {
    name: 'mail',
    configureServer: addRoute,
    configurePreviewServer: addRoute,
  };
}

function createConfig(options: PreviewOptions): InlineConfig {
  return {
    configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
    logLevel: 'warn',
    clearScreen: false,
    plugins: [createMailPlugin(options.mailMessages)],
    preview: { port: options.port },
    server: {
      host: '127.0.0.1',
      port: options.port,
      strictPort: true,
      proxy: {
        [`${API_PATH}/`]: {
          target: options.apiUrl,
          ws: true,
          rewrite: requestPath => requestPath.slice(API_PATH.length),
          configure: proxy => proxy.on('proxyReqWs', moveTokenToHeader),
        },
      },
    },
  };
}

/** Serves the preview from source, with hot reloading. */
export async function startDevPreview(
  options: PreviewOptions,
): Promise<PreviewServer> {
  const { createServer } = await import('vite');
  const server = await createServer(createConfig(options));
  await server.listen();
  return {
    url: `http://localhost:${options.port}`,
    stop: () => server.close(),
  };
}

/** Builds the preview for production, and serves the build. */
export async function startBuiltPreview(
  options: PreviewOptions,
): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  await build(createConfig(options));
  const server = await preview(createConfig(options));
  return {
    url: `http://localhost:${options.port}`,
    stop: () => server.close(),
  };
}
