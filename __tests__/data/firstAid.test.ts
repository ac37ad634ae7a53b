import { FIRST_AID } from '../../src/data/firstAid';
import { FIRST_AID_TOPICS, type FirstAidTopic } from '../../src/lib/emergency/firstAid';

function listTexts(topic: FirstAidTopic) {
  return FIRST_AID[topic]
    .flatMap(({ title, signs, steps, caution }) => [
      title,
      signs,
      caution,
      ...steps.flatMap(({ action, detail }) => [action, detail]),
    ])
    .filter((text) => text !== undefined);
}

describe.each(FIRST_AID_TOPICS)('first aid for %s', (topic) => {
  it('has a call to 112 in its first procedure', () => {
    expect(FIRST_AID[topic][0].steps.map(({ action }) => action.en)).toContainEqual(
      expect.stringContaining('Call 112'),
    );
  });

  it('has every text in Greek', () => {
    expect(listTexts(topic).filter(({ el }) => !/\p{Script=Greek}/u.test(el))).toEqual([]);
  });

  it('gives the same figures in both languages', () => {
    const texts = listTexts(topic);

    expect(texts.map(({ el }) => el.match(/\d+/g))).toEqual(texts.map(({ en }) => en.match(/\d+/g)));
  });
});
