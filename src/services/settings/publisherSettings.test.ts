import { parsePublisherSettings } from './publisherSettings';

test('reads the variables that are set, and omits empty ones', () => {
  const environment = { SUPPORT_EMAIL: 'help@publisher.example', TERMS_URL: '' };
  expect(parsePublisherSettings(environment)).toEqual({ supportEmail: 'help@publisher.example' });
});

test('names the variable that is invalid', () => {
  expect(() => parsePublisherSettings({ PRIVACY_URL: 'http://publisher.example' })).toThrow(
    'PRIVACY_URL must be an HTTPS URL',
  );
});
