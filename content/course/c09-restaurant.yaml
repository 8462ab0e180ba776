id: c09
kind: conversation
level: A1
title: { km: "នៅភោជនីយដ្ឋាន", en: "At the restaurant", fr: "Au restaurant" }
speakers:
  a: { name: "Dara", km: "ភ្ញៀវ" }
  b: { name: "La serveuse", km: "អ្នករត់តុ" }
body: |
  ខ្មែរដាក់ម្ហូបកណ្ដាលតុញ៉ាំរួមគ្នា។ នៅបារាំង ម្នាក់ៗហៅចានរៀងខ្លួន ហើយម្ហូបមកតាមលំដាប់៖ **l'entrée**, **le plat** រួច **le dessert**។

  បញ្ជីមុខម្ហូបហៅថា **la carte** រីឯ **le menu** ច្រើនសំដៅលើឈុតអាហារដែលមានតម្លៃកំណត់។ នំប៉័ង និង **une carafe d'eau** (ទឹកម៉ាស៊ីនមួយថូ) មិនគិតលុយទេ ហើយថ្លៃសេវាបានបូកបញ្ចូលរួចហើយ។
phrases:
  - { id: 1, speaker: a, fr: "Bonsoir. Une table pour deux, s'il vous plaît.", km: "ជម្រាបសួរ។ សុំតុមួយសម្រាប់ពីរនាក់។" }
  - { id: 2, speaker: b, fr: "Par ici, monsieur. Voici la carte.", km: "អញ្ជើញតាមនេះលោក។ នេះជាបញ្ជីមុខម្ហូប។" }
  - { id: 3, speaker: a, fr: "Quel est le plat du jour ?", km: "តើម្ហូបពិសេសថ្ងៃនេះជាអ្វី?" }
  - { id: 4, speaker: b, fr: "Du poulet rôti avec des frites.", km: "មាន់ដុត ជាមួយដំឡូងបារាំងបំពង។" }
  - { id: 5, speaker: a, fr: "Je peux avoir du riz à la place des frites ?", km: "តើខ្ញុំអាចយកបាយជំនួសដំឡូងបំពងបានទេ?" }
  - { id: 6, speaker: b, fr: "Bien sûr. Vous prenez une entrée ?", km: "បានតើ។ លោកយកម្ហូបបើកមាត់ទេ?" }
  - { id: 7, speaker: a, fr: "Oui, une soupe. Et la même chose pour mon ami.", km: "បាទ ស៊ុបមួយចាន។ មិត្តខ្ញុំក៏យកដូចគ្នាដែរ។" }
  - { id: 8, speaker: b, fr: "Et comme boisson ?", km: "ចុះភេសជ្ជៈវិញ?" }
  - { id: 9, speaker: a, fr: "Une carafe d'eau, s'il vous plaît.", km: "សុំទឹកមួយថូ។" }
  - { id: 10, speaker: b, fr: "Tout se passe bien ?", km: "អ្វីៗត្រូវចិត្តទេ?" }
  - { id: 11, speaker: a, fr: "C'est délicieux. Je peux avoir une cuillère ?", km: "ឆ្ងាញ់ណាស់។ សុំស្លាបព្រាមួយបានទេ?" }
  - { id: 12, speaker: b, fr: "Tout de suite. Vous voulez un dessert après ?", km: "ចាស បានភ្លាម។ រួចហើយលោកយកបង្អែមទេ?" }
  - { id: 13, speaker: a, fr: "Non, merci. Juste l'addition, s'il vous plaît.", km: "ទេ អរគុណ។ សូមគិតលុយតែម្ដង។" }
  - { id: 14, speaker: b, fr: "Vous payez ensemble ou séparément ?", km: "លោកបង់រួមគ្នា ឬបង់រៀងខ្លួន?" }
  - { id: 15, speaker: a, fr: "Ensemble. C'est moi qui invite.", km: "រួមគ្នា។ ខ្ញុំជាអ្នកប៉ាវ។" }
keywords:
  - { id: 21, fr: "la carte", km: "បញ្ជីមុខម្ហូប" }
  - { id: 22, fr: "une entrée", km: "ម្ហូបបើកមាត់ (ចានដំបូង)" }
  - { id: 23, fr: "un plat", km: "ម្ហូបចម្បង" }
  - { id: 24, fr: "une boisson", km: "ភេសជ្ជៈ" }
  - { id: 25, fr: "l'addition", km: "វិក្កយបត្រនៅភោជនីយដ្ឋាន" }
