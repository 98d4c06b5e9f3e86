import { isUrlBlocked } from './blocklist';

test.each([
  'doubleclick.net',
  'securepubads.g.doubleclick.net',
  'DoubleClick.net:8443',
  'doubleclick.net.',
  'imasdk.googleapis.com',
  'popcash.net',
  'bat.bing.com',
])('blocks %s', host => {
  expect(isUrlBlocked(`https://${host}/ad.js`)).toBe(true);
});

test.each([
  'notdoubleclick.net',
  'doubleclick.net.example',
  'doubleclick.net@videos.example',
  'videos.example/?from=doubleclick.net',
  'fonts.googleapis.com',
])('allows %s, which only resembles a listed host', address => {
  expect(isUrlBlocked(`https://${address}`)).toBe(false);
});

test.each([
  'www.bing.com',
  'yahoo.com',
  's.yimg.com',
  'www.linkedin.com',
  'dms.licdn.com',
  'msn.com',
  'aol.com',
  'quora.com',
  'cdn.jwplayer.com',
  'www.theguardian.com',
  'apple.com',
  'ebay.com',
  'shop.net.pl',
])('allows the content host %s', host => {
  expect(isUrlBlocked(`https://${host}/`)).toBe(false);
});
