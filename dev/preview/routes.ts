/** The preview server proxies everything under this path to Django. */
export const API_PATH = '/api';

/** Lists the mail that Django has sent. */
export const MAIL_PATH = '/mail';

/** The browser cannot set a socket's headers, so the proxy converts this one. */
export const SOCKET_TOKEN_PARAMETER = 'token';

/** Shows the phone without the panel, at any viewport size. */
export const PHONE_ONLY_PARAMETER = 'phone';

/** Launches the app with this deep link. */
export const LINK_PARAMETER = 'link';
