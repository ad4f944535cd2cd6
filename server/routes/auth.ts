import {
  loginSchema,
  passwordChangeSchema,
  profileSchema,
  registrationSchema,
  sessionSchema,
} from '@/domain/api/auth';
import {endSession} from '../auth/sessions';
import {changePassword, logIn, register} from '../auth/users';
import {NO_CONTENT, route, type Routes} from '../http/route';

/** Strangers get to send little. */
const bodyLimit = 16 * 1024;

export const authRoutes: Routes = (app, context) => {
  app.post(
    '/auth/login',
    {
      ...route('anyone', 'Sign in', {
        body: loginSchema,
        response: {200: sessionSchema},
      }),
      bodyLimit,
    },
    ({body, ip}) => logIn(context, body, ip),
  );

  app.post(
    '/auth/register',
    {
      ...route('anyone', "Make a bookkeeper's login with an invite code", {
        body: registrationSchema,
        response: {200: sessionSchema},
      }),
      bodyLimit,
    },
    ({body, ip}) => register(context, body, ip),
  );

  app.post(
    '/auth/logout',
    route('signedIn', 'Revoke this token', {response: NO_CONTENT}),
    async ({caller}, reply) => {
      await endSession(context, caller);
      reply.status(204);
    },
  );

  app.get(
    '/auth/profile',
    route('signedIn', 'The login, its business and its firm', {
      response: {200: profileSchema},
    }),
    async ({caller}) => caller,
  );

  app.post(
    '/auth/password',
    route('signedIn', 'Change the password and revoke other tokens', {
      body: passwordChangeSchema,
      response: NO_CONTENT,
    }),
    async ({caller, body, ip}, reply) => {
      await changePassword(context, caller, body, ip);
      reply.status(204);
    },
  );
};
