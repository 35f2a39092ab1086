import {expect, test} from './fixtures';

test('refuses a wrong password', async ({backend}) => {
  const {email} = backend.getUser('ana');

  const response = await backend
    .createHttpClient()
    .post('/auth/login', {email, password: 'wrong-password'});

  expect(response).toMatchObject({
    status: 401,
    data: {code: 'invalid_credentials'},
  });
});

test('refuses a sync request without a token', async ({backend}) => {
  const response = await backend.createHttpClient().get('/sync/status');

  expect(response).toMatchObject({status: 401, data: {code: 'invalid_token'}});
});

test('keeps the refresh token valid after it is used', async ({ana}) => {
  const {refreshToken} = ana;
  await ana.http.post('/auth/refresh', {refreshToken});

  const response = await ana.http.post('/auth/refresh', {refreshToken});

  expect(response).toMatchObject({status: 200, data: {refreshToken}});
});

test('reports an expired session for a refresh after sign-out', async ({
  ana,
}) => {
  const {refreshToken} = ana;
  await ana.http.post('/auth/logout', {refreshToken});

  const response = await ana.http.post('/auth/refresh', {refreshToken});

  expect(response).toMatchObject({
    status: 400,
    data: {code: 'session_expired'},
  });
});
