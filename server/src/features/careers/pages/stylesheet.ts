export const stylesheet = `
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; min-height: 100vh; background: var(--canvas); color: var(--ink);
  font: 400 0.9375rem/1.6 Poppins, system-ui, sans-serif; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }
h1 { font-size: clamp(1.75rem, 4.5vw, 2.625rem); line-height: 1.22; letter-spacing: -0.01em; }
h2 { font-size: 1.125rem; line-height: 1.35; font-weight: 600; }
strong { font-weight: 600; }
a { color: var(--accent); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
svg { flex: none; width: 1.25em; height: 1.25em; fill: none; stroke: currentColor; stroke-width: 1.8;
  stroke-linecap: round; stroke-linejoin: round; }
.sprites { display: none; }
.wrap { width: 100%; max-width: 68rem; margin-inline: auto; padding-inline: clamp(1rem, 3vw, 2rem); }
main { flex: 1; }
.soft { color: var(--inkSoft); font-size: 0.8125rem; font-weight: 400; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; align-content: start; }
.card { padding: clamp(1rem, 3vw, 1.75rem); border: 1px solid var(--line); border-radius: 16px;
  background: var(--card); box-shadow: 0 2px 8px #0000000d; }

header { background: var(--card); border-bottom: 1px solid var(--line); }
header .wrap { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 1rem; padding-block: 0.625rem; }
header a { display: flex; align-items: center; gap: 0.375rem; min-height: 44px; font-weight: 600; text-decoration: none; }
header .agency { flex: 1 1 10rem; gap: 0.75rem; color: var(--ink); font-size: 1.0625rem; line-height: 1.3; }
.back { flex: none; font-size: 0.875rem; }
.initial { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 11px;
  background: var(--fill); color: var(--onFill); font-size: 1.25rem; font-weight: 700; }
.logo { flex: none; height: 44px; max-width: min(10rem, 28vw); padding: 3px; border-radius: 10px; background: #fff; object-fit: contain; }
footer.wrap { padding-block: 2rem; text-align: center; }

.hero { padding-block: clamp(2rem, 6vw, 4rem) clamp(4rem, 9vw, 6rem); color: var(--onHero);
  background: radial-gradient(circle at 96% -10%, var(--heroDisc) max(8rem, 15vw), transparent calc(max(8rem, 15vw) + 1px)),
    radial-gradient(circle at 72% 118%, var(--heroDisc) 9vw, transparent calc(9vw + 1px)), var(--hero); }
.hero p { max-width: 40rem; font-size: 1rem; text-wrap: balance; }
.hero .facts { color: inherit; font-size: 0.9375rem; }
.hero .button { justify-self: start; border-color: transparent; background: var(--onHero); color: var(--hero); outline-color: var(--onHero); }
.hero + .wrap { margin-top: -2.25rem; }
.facts, .tags { display: flex; flex-wrap: wrap; gap: 0.375rem 1.125rem; padding: 0; list-style: none; }
.facts { color: var(--inkSoft); font-size: 0.8125rem; }
.facts li { display: flex; align-items: center; gap: 0.375rem; }
.tags { gap: 0.375rem; }
.tags li, .pay { padding: 0.1875rem 0.625rem; border-radius: 8px; background: var(--well); font-size: 0.8125rem; }
.pay { background: var(--wash); color: var(--accent); font-weight: 600; }

.search { display: flex; gap: 0.5rem; padding: 0.625rem; }
.jobs { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 24rem), 1fr)); gap: 0.75rem; padding: 0; list-style: none; }
.job { display: flex; flex-direction: column; align-items: start; gap: 0.625rem; height: 100%;
  padding: clamp(1rem, 2vw, 1.375rem); color: inherit; text-decoration: none; transition: border-color 0.1s; }
.job:hover, .job:active { border-color: var(--accent); }
.job .foot { display: flex; justify-content: space-between; gap: 1rem; width: 100%; margin-top: auto; padding-top: 0.375rem; }
.more { display: flex; align-items: center; gap: 0.25rem; color: var(--accent); font-weight: 600; }

.columns { display: grid; grid-template-columns: minmax(0, 1fr); gap: 1rem; align-items: start; }
.description { gap: 0.75rem; }
.description ul { padding-inline-start: 1.25rem; }
.description li + li { margin-top: 0.25rem; }
.description li::marker { color: var(--accent); }
@media (min-width: 56rem) {
  .columns { grid-template-columns: minmax(0, 1fr) 25rem; }
  .hero .button { display: none; }
}

.button { display: inline-flex; flex: none; align-items: center; justify-content: center; min-height: 48px; padding: 0.5rem 1.375rem;
  border: 1px solid var(--accent); border-radius: 12px; background: var(--fill); color: var(--onFill);
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; transition: scale 0.1s, box-shadow 0.1s; }
.button:hover { box-shadow: 0 6px 10px #00000026; }
.button:active { scale: 0.98; }
#apply { scroll-margin: 1rem; }
.pair { display: grid; grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr)); gap: 1rem 0.75rem; }
.field { gap: 0.375rem; }
.field > label:not(.consent) { font-size: 0.8125rem; font-weight: 600; }
input:not([type='checkbox']), textarea { width: 100%; min-width: 0; min-height: 48px; padding: 0.625rem 0.875rem; border: 1px solid var(--edge);
  border-radius: 12px; background: var(--card); color: inherit; font: inherit; font-size: 1rem; outline-offset: -1px; resize: vertical; }
::placeholder { color: var(--inkSoft); }
.field input[type='file'] { padding: 0.5rem; border-style: dashed; color: var(--inkSoft); font-size: 0.8125rem; cursor: pointer; }
::file-selector-button { min-height: 44px; margin-right: 0.75rem; padding-inline: 1rem; border: 0; border-radius: 8px;
  background: var(--wash); color: var(--accent); font: inherit; font-weight: 600; cursor: pointer; }
.field [aria-invalid] { border-color: var(--badInk); box-shadow: inset 0 0 0 1px var(--badInk); }
.consent { display: flex; gap: 0.75rem; min-height: 44px; font-size: 0.8125rem; cursor: pointer; }
.consent input { flex: none; width: 22px; height: 22px; accent-color: var(--accent); }
.error { color: var(--badInk); font-size: 0.8125rem; }
.banner { padding: 0.75rem 0.875rem; border-radius: 12px; background: var(--badWash); font-size: 0.875rem; }

.notice { justify-items: center; max-width: 32rem; margin: clamp(2rem, 10vh, 6rem) auto 0; padding-block: 2.5rem; text-align: center; }
.notice h1 { font-size: 1.5rem; }
.empty { justify-items: center; padding-block: 3rem; text-align: center; }
.notice p, .empty p { color: var(--inkSoft); }
.disc { display: grid; place-items: center; width: 64px; height: 64px; border-radius: 50%; background: var(--wash); color: var(--accent); font-size: 1.5rem; }

.embedded { background: none; }
.embedded .wrap { max-width: none; padding: 0.25rem; }
`;
