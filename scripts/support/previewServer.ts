import type { ClientRequest } from 'node:http';
import path from 'node:path';
import type { Connect, InlineConfig, Logger, Plugin } from 'vite';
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

/** A page that reloads resets its sockets, which Vite logs as a proxy error. */
async function createQuietLogger(): Promise<Logger> {
  const { createLogger } = await import('vite');
  const logger = createLogger('warn', { allowClearScreen: false });
  const logError = logger.error;
  logger.error = (message, options) => {
    if (
      !/ws proxy[^]*(ECONNRESET|EPIPE|ended by the other party)/.test(message)
    ) {
      logError(message, options);
    }
  };
  return logger;
}

async function createConfig(options: PreviewOptions): Promise<InlineConfig> {
  return {
    configFile: path.join(PROJECT_DIRECTORY, 'vite.config.mts'),
    logLevel: 'warn',
    customLogger: await createQuietLogger(),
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
  const server = await createServer(await createConfig(options));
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
  await build(await createConfig(options));
  const server = await preview(await createConfig(options));
  return {
    url: `http://localhost:${options.port}`,
    stop: () => server.close(),
  };
}
