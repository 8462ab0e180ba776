id: c02
kind: conversation
level: A1
title: { km: "ពាក្យដែលអ្នកចេះរួចហើយ", en: "Words you already know", fr: "Des mots déjà connus" }
speakers:
  a: { name: "Dara", km: "ដារ៉ា" }
  b: { name: "Claire", km: "មិត្តបារាំង" }
body: |
  អ្នកប្រើពាក្យបារាំងរាល់ថ្ងៃរួចទៅហើយ៖ កាហ្វេ មកពី **un café** ការ៉ុត មកពី **une carotte** ហ្វ្រាំង មកពី **un frein**។ ប៉ុន្តែសំឡេងបានប្រែតាមអណ្ដាតខ្មែរ ដូច្នេះសូមស្ដាប់ឡើងវិញ៖ **une valise** មានសំឡេង **z** នៅចុង ហើយ **un frein** គ្មានសំឡេង ង ទេ។

  ពាក្យខ្លះប្រែទាំងន័យ។ ការ៉េម មកពី **la crème** ប៉ុន្តែបើចង់ទិញការ៉េមនៅបារាំង ត្រូវនិយាយថា **une glace**។
phrases:
  - { id: 1, speaker: b, fr: "Bonjour, Dara ! Un café ?", km: "សួស្ដីដារ៉ា! កាហ្វេមួយពែងទេ?" }
  - { id: 2, speaker: a, fr: "Oui, merci. Un café !", km: "បាទ អរគុណ។ កាហ្វេមួយពែង!" }
  - { id: 3, speaker: b, fr: "Voilà le pain et le beurre.", km: "នេះនំប៉័ង និងប៊័រ។" }
  - { id: 4, speaker: a, fr: "Le beurre ? C'est comme en khmer !", km: "ប៊័រ? ដូចភាសាខ្មែរអ៊ីចឹង!", say: { "khmer": "kmɛʁ" } }
  - { id: 5, speaker: b, fr: "Ah bon ? Et ça ?", km: "អ៊ីចឹងផង? ចុះនេះវិញ?" }
  - { id: 6, speaker: a, fr: "C'est une carotte.", km: "នេះជាការ៉ុត។" }
  - { id: 7, speaker: b, fr: "Bravo ! Et là, dans la rue ?", km: "ពូកែមែន! ចុះនៅលើផ្លូវនោះវិញ?" }
  - { id: 8, speaker: a, fr: "Un taxi et une moto.", km: "តាក់ស៊ីមួយ និងម៉ូតូមួយ។" }
  - { id: 9, speaker: b, fr: "Oui. Et ça, c'est le frein.", km: "ចាស។ ហើយនេះជាហ្វ្រាំង។" }
  - { id: 10, speaker: a, fr: "Et ça, c'est une valise ?", km: "ចុះនេះ ជាវ៉ាលីមែនទេ?" }
  - { id: 11, speaker: b, fr: "Oui, avec un cadeau pour toi.", km: "ចាស មានកាដូមួយសម្រាប់ឯងផង។" }
  - { id: 12, speaker: a, fr: "Du chocolat ! Merci beaucoup.", km: "សូកូឡា! អរគុណច្រើន។" }
  - { id: 13, speaker: b, fr: "Et voilà le dessert.", km: "ហើយនេះជាបង្អែម។" }
  - { id: 14, speaker: a, fr: "C'est une crème ?", km: "នេះជាក្រែមមែនទេ?" }
  - { id: 15, speaker: b, fr: "Non, c'est une glace.", km: "ទេ នេះជាការ៉េម។" }
  - { id: 16, speaker: a, fr: "Le français, c'est facile !", km: "ភាសាបារាំងស្រួលទេតើ!" }
keywords:
  - { id: 21, fr: "un café", km: "កាហ្វេ" }
  - { id: 22, fr: "le beurre", km: "ប៊័រ" }
  - { id: 23, fr: "une carotte", km: "ការ៉ុត" }
  - { id: 24, fr: "une valise", km: "វ៉ាលី" }
  - { id: 25, fr: "un cadeau", km: "កាដូ" }
  - { id: 26, fr: "une glace", km: "ការ៉េម" }
