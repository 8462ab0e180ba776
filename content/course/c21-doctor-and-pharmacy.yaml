id: c21
kind: conversation
level: A2
title: { km: "គ្រូពេទ្យ និងឱសថស្ថាន", en: "Doctor and pharmacy", fr: "Médecin et pharmacie" }
speakers:
  a: { name: "Dara", km: "អ្នកជំងឺ" }
  b: { name: "Le médecin", km: "គ្រូពេទ្យ" }
body: |
  «លេបថ្នាំ» ឬ «ផឹកថ្នាំ» ភាសាបារាំងថា **prendre un médicament**។ នៅបារាំង គ្រូពេទ្យមិនលក់ថ្នាំទេ។ គាត់ចេញ **une ordonnance** (វេជ្ជបញ្ជា) ឱ្យអ្នកយកទៅឱសថស្ថាន។ ថ្នាំជាច្រើន ដូចជាថ្នាំផ្សះ មិនអាចទិញដោយសេរីបានទេ។

  បើអ្នកទើបកោសខ្យល់ ឬជប់ខ្យល់ ចូរប្រាប់គ្រូពេទ្យថា **C'est un soin traditionnel** (នេះជាការព្យាបាលបែបបុរាណ) ព្រោះគាត់អាចច្រឡំស្នាមនោះថាជារបួស។
phrases:
  - { id: 1, speaker: b, fr: "Bonjour, monsieur. Qu'est-ce qui ne va pas ?", km: "ជម្រាបសួរលោក។ តើមិនស្រួលខ្លួនយ៉ាងម៉េចដែរ?" }
  - { id: 2, speaker: a, fr: "J'ai mal à la gorge et je tousse beaucoup.", km: "ខ្ញុំឈឺបំពង់ក ហើយក្អកខ្លាំង។" }
  - { id: 3, speaker: b, fr: "Depuis quand ?", km: "តាំងពីពេលណាមក?" }
  - { id: 4, speaker: a, fr: "Depuis trois jours. Hier soir, j'avais de la fièvre.", km: "បីថ្ងៃហើយ។ យប់មិញខ្ញុំក្ដៅខ្លួន។" }
  - { id: 5, speaker: b, fr: "Ouvrez la bouche. Maintenant, respirez fort.", km: "សូមហាមាត់។ ឥឡូវ ដកដង្ហើមឱ្យវែង។" }
  - { id: 6, speaker: a, fr: "C'est grave, docteur ?", km: "ធ្ងន់ធ្ងរទេ អ្នកគ្រូពេទ្យ?" }
  - { id: 7, speaker: b, fr: "Non, c'est un gros rhume. Vous êtes allergique à un médicament ?", km: "ទេ គ្រាន់តែផ្ដាសាយខ្លាំង។ លោកមានប្រតិកម្មនឹងថ្នាំណាមួយទេ?" }
  - { id: 8, speaker: a, fr: "Non. Il me faut des antibiotiques ?", km: "គ្មានទេ។ តើខ្ញុំត្រូវការថ្នាំផ្សះទេ?" }
  - { id: 9, speaker: b, fr: "Ce n'est pas utile. Voici une ordonnance pour du paracétamol.", km: "មិនចាំបាច់ទេ។ នេះជាវេជ្ជបញ្ជាសម្រាប់ថ្នាំប៉ារ៉ាសេតាម៉ុល។" }
  - { id: 10, speaker: a, fr: "J'en prends combien par jour ?", km: "មួយថ្ងៃខ្ញុំត្រូវលេបប៉ុន្មានគ្រាប់?" }
  - { id: 11, speaker: b, fr: "Un comprimé matin, midi et soir, pendant trois jours.", km: "ម្ដងមួយគ្រាប់ ព្រឹក ថ្ងៃត្រង់ និងល្ងាច រយៈពេលបីថ្ងៃ។" }
  - { id: 12, speaker: a, fr: "Qu'est-ce que je dois présenter à la pharmacie ?", km: "តើខ្ញុំត្រូវបង្ហាញអ្វីខ្លះនៅឱសថស្ថាន?" }
  - { id: 13, speaker: b, fr: "L'ordonnance et votre carte Vitale.", km: "វេជ្ជបញ្ជា និងប័ណ្ណធានារ៉ាប់រងសុខភាពរបស់លោក។" }
  - { id: 14, speaker: a, fr: "Je peux acheter du sirop sans ordonnance ?", km: "ខ្ញុំអាចទិញថ្នាំទឹកដោយគ្មានវេជ្ជបញ្ជាបានទេ?" }
  - { id: 15, speaker: b, fr: "Demandez conseil au pharmacien. Et revenez si la fièvre continue.", km: "សូមសួរយោបល់ឱសថការី។ ហើយបើនៅតែក្ដៅខ្លួន សូមមកវិញ។" }
keywords:
  - { id: 21, fr: "la fièvre", km: "អាការក្ដៅខ្លួន" }
  - { id: 22, fr: "tousser", km: "ក្អក" }
  - { id: 23, fr: "une ordonnance", km: "វេជ្ជបញ្ជា" }
  - { id: 24, fr: "un médicament", km: "ថ្នាំពេទ្យ" }
  - { id: 25, fr: "un comprimé", km: "ថ្នាំគ្រាប់" }
  - { id: 26, fr: "la pharmacie", km: "ឱសថស្ថាន" }
