import { computeChrf } from "./chrf";

test("matches the score that sacreBLEU gives the same corpus", () => {
  const pairs = [
    { hypothesis: "Le chat dort sur le lit.", reference: "Le chien dort sous le lit." },
    { hypothesis: "ខ្ញុំទៅផ្សារ", reference: "ខ្ញុំទៅសាលា" },
  ];
  expect(computeChrf(pairs)).toBeCloseTo(45.0777, 3);
});

test("an empty hypothesis scores 0", () => {
  expect(computeChrf([{ hypothesis: "", reference: "école" }])).toBe(0);
});
