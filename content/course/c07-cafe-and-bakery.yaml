id: c07
kind: conversation
level: A1
title: { km: "ហាងកាហ្វេ និងនំប៉័ង", en: "Café and bakery", fr: "Café et boulangerie" }
speakers:
  a: { name: "Sophea", km: "អតិថិជន" }
  b: { name: "Le vendeur", km: "អ្នកលក់" }
body: |
  ពេលកុម្ម៉ង់ ចូរផ្ដើមដោយ **Je voudrais** (ខ្ញុំសុំ) ហើយបញ្ចប់ដោយ **s'il vous plaît**។ ពាក្យ **Je veux** (ខ្ញុំចង់បាន) ស្ដាប់ទៅដូចបញ្ជាគេ។

  បើអ្នកហៅ **un café** អ្នកនឹងបានកាហ្វេខ្មៅក្ដៅមួយពែងតូច គ្មានទឹកកក និងទឹកដោះគោខាប់ដូចនៅស្រុកយើងទេ។ បើចង់ដាក់ទឹកដោះគោ ត្រូវហៅ **un café au lait** ឬ **un café crème**។
phrases:
  - { id: 1, speaker: b, fr: "Bonjour, madame. Vous désirez ?", km: "ជម្រាបសួរអ្នកស្រី។ តើត្រូវការអ្វីដែរ?" }
  - { id: 2, speaker: a, fr: "Bonjour. Une baguette, s'il vous plaît.", km: "ជម្រាបសួរ។ សុំនំប៉័ងវែងមួយដើម។" }
  - { id: 3, speaker: b, fr: "Voilà. Et avec ceci ?", km: "នេះបាទ។ យកអ្វីថែមទៀតទេ?" }
  - { id: 4, speaker: a, fr: "Vous avez des croissants ?", km: "តើមាននំក្រូសង់ទេ?" }
  - { id: 5, speaker: b, fr: "Oui, ils sont encore chauds.", km: "បាទមាន នៅក្ដៅៗទៀតផង។" }
  - { id: 6, speaker: a, fr: "Alors, je voudrais deux croissants et un café.", km: "អ៊ីចឹង ខ្ញុំសុំនំក្រូសង់ពីរ និងកាហ្វេមួយពែង។" }
  - { id: 7, speaker: b, fr: "Un café noir ou un café au lait ?", km: "កាហ្វេខ្មៅ ឬកាហ្វេទឹកដោះគោ?" }
  - { id: 8, speaker: a, fr: "Un café au lait, sans sucre.", km: "កាហ្វេទឹកដោះគោ មិនដាក់ស្ករ។" }
  - { id: 9, speaker: b, fr: "Sur place ou à emporter ?", km: "ពិសានៅទីនេះ ឬខ្ចប់?" }
  - { id: 10, speaker: a, fr: "Sur place, avec un verre d'eau, s'il vous plaît.", km: "ញ៉ាំនៅទីនេះ ហើយសុំទឹកមួយកែវផង។" }
  - { id: 11, speaker: b, fr: "Très bien. C'est tout ?", km: "បាទ។ មានតែប៉ុណ្ណឹងទេ?" }
  - { id: 12, speaker: a, fr: "Oui. Ça fait combien ?", km: "ចាស។ អស់ប៉ុន្មាន?" }
  - { id: 13, speaker: b, fr: "Ça fait sept euros.", km: "អស់ប្រាំពីរអឺរ៉ូ។" }
  - { id: 14, speaker: a, fr: "Je peux payer par carte ?", km: "តើខ្ញុំអាចបង់តាមកាតបានទេ?" }
  - { id: 15, speaker: b, fr: "Bien sûr. Merci et bon appétit !", km: "បានតើ។ អរគុណ សូមពិសាឱ្យឆ្ងាញ់!" }
keywords:
  - { id: 21, fr: "une boulangerie", km: "ហាងនំប៉័ង" }
  - { id: 22, fr: "une baguette", km: "នំប៉័ងវែង" }
  - { id: 23, fr: "le sucre", km: "ស្ករ" }
  - { id: 24, fr: "à emporter", km: "ខ្ចប់យកទៅ" }
  - { id: 25, fr: "je voudrais", km: "ខ្ញុំសុំ (បែបគួរសម)" }
