import { searchItems } from './search';

const NAMES = ['Push-Up', 'Knee Push-Up', 'Élévation latérale', 'Lunge', 'スクワット', 'تَمْرِين الضغط'];

function searchNames(query) {
  return searchItems(NAMES, query, (name) => [[name]]);
}

test.each(['push-up', 'PUSH UP', 'pushup', 'push–ups', '  Push up. ', 'up push', 'ｐｕｓｈ'])(
  '"%s" finds both push-ups',
  (query) => {
    expect(searchNames(query)).toEqual(['Push-Up', 'Knee Push-Up']);
  },
);

test.each([
  ['elevation laterale', 'Élévation latérale'],
  ['lúnge', 'Lunge'],
  ['lunges', 'Lunge'],
  ['ｽｸﾜｯﾄ', 'スクワット'],
  ['すくわっと', 'スクワット'],
  ['تمرين', 'تَمْرِين الضغط'],
])('"%s" finds "%s"', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test.each(['', '   ', '-'])('"%s" keeps every item in order', (query) => {
  expect(searchNames(query)).toEqual(NAMES);
});

test.each(['push lunge', '.*', '[', '\\'])('"%s" finds nothing', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('a match in an earlier tier comes first', () => {
  const pullUp = { name: 'Pull-Up', muscle: 'Biceps' };
  const curl = { name: 'Biceps Curl', muscle: 'Biceps' };

  const results = searchItems([pullUp, curl], 'biceps', ({ name, muscle }) => [[name], [muscle]]);

  expect(results).toEqual([curl, pullUp]);
});
