import { expect, it } from 'vitest';
import { fold, matchesWords, searchWords } from './text';

it.each([
  ['Piña', 'pina'],
  ['Pêche', 'PECHE'],
  ['Łódź Świeże', 'swieze lodz'],
  ['Cœur de bœuf', 'coeur'],
  ['Großmarkt', 'grossmarkt'],
  ['L’Étal', "l'etal"],
])('finds %j by %j', (text, query) => expect(matchesWords(fold(text), searchWords(query))).toBe(true));

it('needs every word', () => expect(matchesWords(fold('Pêche plate'), searchWords('peche jaune'))).toBe(false));
