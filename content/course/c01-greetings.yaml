id: c01
kind: conversation
level: A1
title: { km: "ការស្វាគមន៍ និងការគួរសម", en: "Greetings", fr: "Les salutations" }
speakers:
  a: { name: "Sophea", km: "សុភា" }
  b: { name: "Le voisin", km: "អ្នកជិតខាង" }
body: |
  នៅប្រទេសបារាំង គេនិយាយ **Bonjour** មុនគេជានិច្ច ទោះជាមួយអ្នកលក់ ឬអ្នកបើកឡានក្រុងដែលមិនស្គាល់ក៏ដោយ។ ការញញឹមតែម្យ៉ាងមិនគ្រប់គ្រាន់ទេ។ ចាប់ពីម៉ោងប្រហែល ៦ ល្ងាច គេប្ដូរទៅ **Bonsoir** វិញ។

  ខ្មែរយើងហៅគ្នាថា បង ពូ មីង ទៅតាមអាយុ។ ភាសាបារាំងប្រើតែ **monsieur** សម្រាប់បុរស និង **madame** សម្រាប់ស្ត្រី។ ពាក្យ **Salut** ដូច «សួស្ដី» ប្រើតែជាមួយមិត្តភក្ដិ និងគ្រួសារប៉ុណ្ណោះ។
phrases:
  - { id: 1, speaker: a, fr: "Bonjour, monsieur.", km: "ជម្រាបសួរលោក។" }
  - { id: 2, speaker: b, fr: "Bonjour, madame.", km: "ជម្រាបសួរអ្នកស្រី។" }
  - { id: 3, speaker: a, fr: "Comment allez-vous ?", km: "តើលោកសុខសប្បាយជាទេ?" }
  - { id: 4, speaker: b, fr: "Très bien, merci. Et vous ?", km: "សុខសប្បាយណាស់ អរគុណ។ ចុះអ្នកស្រីវិញ?" }
  - { id: 5, speaker: a, fr: "Ça va bien, merci.", km: "ខ្ញុំសុខសប្បាយទេ អរគុណ។" }
  - { id: 6, speaker: b, fr: "Je m'appelle Paul.", km: "ខ្ញុំឈ្មោះប៉ូល។" }
  - { id: 7, speaker: a, fr: "Enchantée. Moi, c'est Sophea.", km: "រីករាយដែលបានស្គាល់។ ខ្ញុំឈ្មោះសុភា។", say: { "Sophea": "sɔpea" } }
  - { id: 8, speaker: b, fr: "Bienvenue à Paris !", km: "សូមស្វាគមន៍មកកាន់ទីក្រុងប៉ារីស!" }
  - { id: 9, speaker: a, fr: "Merci. Excusez-moi, la sortie, s'il vous plaît ?", km: "អរគុណ។ សុំទោស តើច្រកចេញនៅឯណាដែរ?" }
  - { id: 10, speaker: b, fr: "C'est ici. Après vous.", km: "នៅត្រង់នេះ។ សូមអញ្ជើញមុន។" }
  - { id: 11, speaker: a, fr: "Merci beaucoup.", km: "អរគុណច្រើន។" }
  - { id: 12, speaker: b, fr: "Je vous en prie.", km: "មិនអីទេបាទ។" }
  - { id: 13, speaker: a, fr: "Au revoir, monsieur.", km: "ជម្រាបលាលោក។" }
  - { id: 14, speaker: b, fr: "Au revoir et bonne journée !", km: "ជម្រាបលា សូមឱ្យថ្ងៃនេះជួបតែរឿងល្អ!" }
  - { id: 15, speaker: a, fr: "Merci, vous aussi.", km: "អរគុណ លោកក៏ដូចគ្នាដែរ។" }
  - { id: 16, speaker: b, fr: "À bientôt !", km: "ជួបគ្នាឆាប់ៗ!" }
keywords:
  - { id: 21, fr: "bonjour", km: "ជម្រាបសួរ" }
  - { id: 22, fr: "merci", km: "អរគុណ" }
  - { id: 23, fr: "s'il vous plaît", km: "សូម (ពាក្យគួរសមពេលសុំអ្វីមួយ)" }
  - { id: 24, fr: "excusez-moi", km: "សុំទោស" }
  - { id: 25, fr: "au revoir", km: "ជម្រាបលា" }
