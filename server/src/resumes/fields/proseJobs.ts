import type { SectionLine } from '../outline/sections';
import { findPeriod } from '../phrases/periods';
import { isProse, scoreAsJobTitle } from '../phrases/phraseKinds';
import type { Job } from './employments';

const sentenceEnd =
  /(?<=[\p{Ll}\d]{2}[.!])(?<!\b(?:Pvt|Pte|Pty|Asst|Govt)\.) (?=\p{Lu})/u;
const titlePattern =
  /\b(?:as|(?:position|role|post) of|I am|I was|I have been|became) (?:an? |the )?(?!with |at |employed|work)((?:[\p{L}\d/&'-]+ ){0,5}?[\p{L}\d/&'-]+)(?= (?:at|with|for|in|from|since|where|until|between)\b|[,.;\t]|$)/giu;
const employerPattern =
  /\b(?:[Aa]t|with|for|joined|by|(?<!\b(?:at|with|for) \p{Lu}.{0,80})in) (?:the |M\/[Ss]\.? ?)?(\p{Lu}[\p{L}\d.'’/-]*(?: (?:(?:&|and|of|de) )?(?!I\b)\p{Lu}[\p{L}\d.'’/-]*){0,6})/u;

/** Jobs told in sentences: "Since 2019 I have been a welder at Acme." */
export function findProseJobs(lines: SectionLine[]): Job[] {
  return lines
    .filter(
      line =>
        ['experience', 'unknown', 'top', 'summary'].includes(line.section) &&
        isProse(line.text),
    )
    .flatMap(line =>
      line.text.split(sentenceEnd).flatMap(sentence => {
        const period = findPeriod(sentence);
        const rest = period?.rest ?? sentence;
        const employer = employerPattern.exec(rest)?.[1]?.replace(/\.$/, '');
        const title = [...rest.matchAll(titlePattern)]
          .map(match => match[1] ?? '')
          .find(
            text =>
              scoreAsJobTitle(text) > 0 || (period && /^\p{Lu}/u.test(text)),
          );
        const isCurrent = /\b(?:currently|now|I am|I work)\b/i.test(sentence);
        return employer && title
          ? [
              {
                title: { text: title, line },
                employer: { text: employer, line },
                start: period?.start ?? period?.end ?? null,
                end: period?.start ? period.end : isCurrent ? 'present' : null,
              },
            ]
          : [];
      }),
    );
}
