id: c05
kind: conversation
level: A1
title: { km: "គ្រួសារ", en: "Family", fr: "La famille" }
speakers:
  a: { name: "Dara", km: "ដារ៉ា" }
  b: { name: "Claire", km: "មិត្តបារាំង" }
body: |
  ខ្មែរបែងចែកបងប្អូនតាមអាយុជាមុន រីឯបារាំងបែងចែកតាមភេទ៖ **un frère** ជាបងប្រុសក៏បាន ប្អូនប្រុសក៏បាន ហើយ **une sœur** ជាបងស្រី ឬប្អូនស្រី។ បើចង់បញ្ជាក់ ត្រូវថែមពាក្យ៖ **mon grand frère** (បងប្រុស) **ma petite sœur** (ប្អូនស្រី)។ អ៊ំប្រុស និងពូ សុទ្ធតែជា **un oncle**។

  ពាក្យទាំងនេះប្រើតែចំពោះសាច់ញាតិពិតប្រាកដប៉ុណ្ណោះ។ បងប្អូនជីដូនមួយគឺ **un cousin** ឬ **une cousine** មិនមែន **frère** ឬ **sœur** ទេ។
phrases:
  - { id: 1, speaker: b, fr: "C'est ta famille sur la photo ?", km: "ក្នុងរូបថតនេះជាគ្រួសារឯងមែនទេ?" }
  - { id: 2, speaker: a, fr: "Oui, voici mon père et ma mère.", km: "បាទ នេះជាឪពុក និងម្ដាយខ្ញុំ។" }
  - { id: 3, speaker: b, fr: "Tes parents habitent où ?", km: "ឪពុកម្ដាយឯងរស់នៅឯណា?" }
  - { id: 4, speaker: a, fr: "À Battambang, avec ma grand-mère.", km: "នៅបាត់ដំបង ជាមួយយាយខ្ញុំ។", say: { "Battambang": "batambɑ̃ɡ" } }
  - { id: 5, speaker: b, fr: "Tu as des frères et sœurs ?", km: "ឯងមានបងប្អូនទេ?" }
  - { id: 6, speaker: a, fr: "J'ai un grand frère et une petite sœur.", km: "ខ្ញុំមានបងប្រុសម្នាក់ និងប្អូនស្រីម្នាក់។" }
  - { id: 7, speaker: b, fr: "Ta sœur a quel âge ?", km: "ប្អូនស្រីឯងអាយុប៉ុន្មាន?" }
  - { id: 8, speaker: a, fr: "Elle a seize ans.", km: "នាងអាយុដប់ប្រាំមួយឆ្នាំ។" }
  - { id: 9, speaker: b, fr: "Et ton frère, il est marié ?", km: "ចុះបងប្រុសឯង គាត់រៀបការហើយឬនៅ?" }
  - { id: 10, speaker: a, fr: "Oui. Là, c'est sa femme.", km: "រៀបការហើយ។ នោះជាប្រពន្ធគាត់។" }
  - { id: 11, speaker: b, fr: "Ils ont des enfants ?", km: "ពួកគាត់មានកូនទេ?" }
  - { id: 12, speaker: a, fr: "Oui, un fils et une fille. Et toi, tu as une grande famille ?", km: "មាន កូនប្រុសមួយ កូនស្រីមួយ។ ចុះឯង មានគ្រួសារធំទេ?", say: { "fils": "fis" } }
  - { id: 13, speaker: b, fr: "Non, je suis fille unique.", km: "ទេ ខ្ញុំជាកូនស្រីទោល។" }
  - { id: 14, speaker: a, fr: "Tu habites avec tes parents ?", km: "ឯងរស់នៅជាមួយឪពុកម្ដាយមែនទេ?" }
  - { id: 15, speaker: b, fr: "Non, j'habite avec mon mari.", km: "ទេ ខ្ញុំរស់នៅជាមួយប្ដីខ្ញុំ។" }
keywords:
  - { id: 21, fr: "les parents", km: "ឪពុកម្ដាយ" }
  - { id: 22, fr: "un frère", km: "បងប្រុស ឬប្អូនប្រុស" }
  - { id: 23, fr: "une sœur", km: "បងស្រី ឬប្អូនស្រី" }
  - { id: 24, fr: "un enfant", km: "កូន ឬក្មេង" }
  - { id: 25, fr: "le mari", km: "ប្ដី" }
  - { id: 26, fr: "la femme", km: "ប្រពន្ធ ឬស្ត្រី" }
