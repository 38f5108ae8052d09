import { buildContactUrl } from '../../src/rules/contactLinks';

describe('contact links', () => {
  it.each([
    ['+44 (0)20 7946-0958', 'tel:+442079460958'],
    ['(905) 555-1234 ext. 12', 'tel:9055551234'],
    ['+33\u00a06\u00a012\u00a034', 'tel:+3361234'],
    ['555 1234?body=hello', 'tel:5551234'],
    ['030 / 123456', 'tel:030123456'],
    ['030 123456 / 0171 2345678', 'tel:030123456'],
    ['ask her mum', null],
  ])('dials %s as %s', (phone, expectedUrl) => {
    expect(buildContactUrl({ phone, email: null }, 'call')).toBe(expectedUrl);
  });

  it('encodes an address so that it adds no mailto parameter', () => {
    expect(
      buildContactUrl({ phone: null, email: 'a+b@example.org?cc=x' }, 'email'),
    ).toBe('mailto:a%2Bb@example.org%3Fcc%3Dx');
  });
});
