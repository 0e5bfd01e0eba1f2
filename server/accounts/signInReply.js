import {z} from '@ongi/rules/fields';
import {SESSION_IDLE_MS} from './sessions.js';

export const REFRESH_COOKIE = 'ongi_refresh';

// Another site cannot make a browser send this header, so it also stops forged calls.
const usesCookie = request => request.headers['ongi-token-store'] === 'cookie';

const cookieOptions = ({server}) => ({
  httpOnly: true,
  sameSite: 'strict',
  secure: server.settings.PUBLIC_URL.startsWith('https:'),
  path: '/auth',
});

export const refreshTokenField = z.string().max(200).optional();

/** A browser's refresh token is in its cookie, and a phone's in the body's `field`. */
export const presentedRefreshToken = (request, field = 'refreshToken') =>
  usesCookie(request) ? request.cookies[REFRESH_COOKIE] : request.body[field];

/** A browser gets its refresh token as a cookie that scripts cannot read. */
export function signInReply(reply, user, {accessToken, refreshToken}) {
  if (!usesCookie(reply.request)) {
    return {accessToken, refreshToken, user};
  }
  reply.setCookie(REFRESH_COOKIE, refreshToken, {
    ...cookieOptions(reply),
    maxAge: SESSION_IDLE_MS / 1000,
  });
  return {accessToken, user};
}

export const clearRefreshCookie = reply =>
  reply.clearCookie(REFRESH_COOKIE, cookieOptions(reply));
