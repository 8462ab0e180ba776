id: c18
kind: conversation
level: A2
title: { km: "បម្រើភ្ញៀវនៅតុ", en: "Serving at table", fr: "Le service en salle" }
speakers:
  a: { name: "Vannak", km: "អ្នករត់តុ" }
  b: { name: "La cliente", km: "ភ្ញៀវ" }
body: |
  ភ្ញៀវមិនស្គាល់ឈ្មោះម្ហូបខ្មែរទេ ដូច្នេះចូរពន្យល់ដោយប្រាប់សាច់មុន រួចគ្រឿងផ្សំ ដោយប្រើ **au**, **à la** ឬ **aux**៖ **du poisson au lait de coco**, **du poulet à la citronnelle**។

  បើភ្ញៀវនិយាយ **Je suis allergique** នោះមិនមែនគ្រាន់តែមិនចូលចិត្តទេ វាអាចគ្រោះថ្នាក់ដល់ជីវិត។ ត្រូវសួរចុងភៅជានិច្ច ព្រោះសណ្ដែកដី (**les cacahuètes**) កាពិ (**la pâte de crevettes**) និងទឹកត្រី ច្រើនមើលមិនឃើញក្នុងម្ហូប។
phrases:
  - { id: 1, speaker: a, fr: "Bonsoir, madame. Vous avez choisi ?", km: "ជម្រាបសួរអ្នកស្រី។ តើបានជ្រើសម្ហូបហើយឬនៅ?" }
  - { id: 2, speaker: b, fr: "Pas encore. Qu'est-ce que vous me conseillez ?", km: "មិនទាន់ទេ។ តើមានអ្វីណែនាំខ្ញុំទេ?" }
  - { id: 3, speaker: a, fr: "Goûtez notre amok, c'est la spécialité de la maison.", km: "សូមភ្លក់អាម៉ុករបស់យើង វាជាម្ហូបពិសេសប្រចាំហាង។", say: { "amok": "amɔk" } }
  - { id: 4, speaker: b, fr: "Qu'est-ce qu'il y a dedans ?", km: "មានដាក់អ្វីខ្លះ?" }
  - { id: 5, speaker: a, fr: "Du poisson, du lait de coco et de la citronnelle. C'est cuit à la vapeur.", km: "ត្រី ខ្ទិះដូង និងស្លឹកគ្រៃ។ វាជាម្ហូបចំហុយ។" }
  - { id: 6, speaker: b, fr: "C'est très pimenté ?", km: "ហឹរខ្លាំងទេ?" }
  - { id: 7, speaker: a, fr: "Non, on sert le piment à part. Vous avez des allergies ?", km: "ទេ យើងដាក់ម្ទេសដោយឡែក។ អ្នកស្រីមានប្រតិកម្មនឹងអាហារអ្វីទេ?" }
  - { id: 8, speaker: b, fr: "Oui, je suis allergique aux cacahuètes.", km: "មាន ខ្ញុំមានប្រតិកម្មនឹងសណ្ដែកដី។" }
  - { id: 9, speaker: a, fr: "Un instant, je vais vérifier en cuisine.", km: "សូមចាំមួយភ្លែត ខ្ញុំទៅសួរនៅផ្ទះបាយ។" }
  - { id: 10, speaker: b, fr: "Merci. Et mon mari est végétarien.", km: "អរគុណ។ ហើយប្ដីខ្ញុំញ៉ាំបួស។" }
  - { id: 11, speaker: a, fr: "J'ai demandé au chef : il n'y a pas de cacahuètes.", km: "ខ្ញុំបានសួរចុងភៅហើយ៖ គ្មានសណ្ដែកដីទេ។" }
  - { id: 12, speaker: b, fr: "Parfait. Et pour mon mari ?", km: "ល្អណាស់។ ចុះសម្រាប់ប្ដីខ្ញុំ?" }
  - { id: 13, speaker: a, fr: "Nous avons des légumes sautés, sans sauce de poisson.", km: "យើងមានឆាបន្លែ មិនដាក់ទឹកត្រី។" }
  - { id: 14, speaker: b, fr: "Très bien, avec du riz et deux jus de mangue.", km: "ល្អ យកបាយ និងទឹកស្វាយពីរកែវផង។" }
  - { id: 15, speaker: a, fr: "C'est noté. Je vous apporte ça tout de suite.", km: "បាទ ខ្ញុំកត់ហើយ។ ខ្ញុំលើកមកជូនភ្លាម។" }
keywords:
  - { id: 21, fr: "une allergie", km: "ប្រតិកម្មអាឡែស៊ី" }
  - { id: 22, fr: "une cacahuète", km: "សណ្ដែកដី" }
  - { id: 23, fr: "le piment", km: "ម្ទេស" }
  - { id: 24, fr: "la citronnelle", km: "ស្លឹកគ្រៃ" }
  - { id: 25, fr: "à la vapeur", km: "ចំហុយ" }
  - { id: 26, fr: "végétarien", km: "ដែលញ៉ាំបួស" }
