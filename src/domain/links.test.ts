import { linksFrom } from './links';

test.each([
  ['https://example.com/help\r', 'https://example.com/help'],
  [' example.com/help', 'https://example.com/help'],
  ['help@example.com', 'mailto:help@example.com'],
  ['+1 (555) 010-0100', 'tel:+15550100100'],
])('%j opens %s, and no link is invented beside it', (SUPPORT_CONTACT, url) => {
  expect(linksFrom({ SUPPORT_CONTACT, WEBSITE_URL: ' ' })).toEqual([
    { label: 'Support', url },
  ]);
});
