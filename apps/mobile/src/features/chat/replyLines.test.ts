import { splitReply } from './replyLines';

test('the last line of a reply is its footer', () => {
  const { lines, footer } = splitReply({ text: 'Thanks.\n\nNot a diagnosis tool.', links: [] });

  expect(lines.map(({ text }) => text)).toEqual(['Thanks.']);
  expect(footer).toBe('Not a diagnosis tool.');
});

test('each line gets the link of the observation that it describes', () => {
  const links = [
    { observationId: 'cough', label: 'Cough today at 9:00 AM' },
    { observationId: 'fall', label: 'Fall today at 8:00 AM' },
  ];
  const text = '2 entries.\n• Fall today at 8:00 AM\n• Cough today at 9:00 AM\n\nFooter';

  const { lines } = splitReply({ text, links });

  expect(lines.map(({ link }) => link?.observationId)).toEqual([undefined, 'fall', 'cough']);
});
