id: c32
kind: conversation
level: B1
title: { km: "ការតវ៉ា និងដំណោះស្រាយ", en: "Complaints", fr: "Une réclamation" }
speakers:
  a: { name: "Bopha", km: "អ្នកគ្រប់គ្រង" }
  b: { name: "Le client", km: "ភ្ញៀវ" }
body: |
  ពេលមានរឿងរអាក់រអួល ខ្មែរច្រើនញញឹមដើម្បីបន្ធូរស្ថានការណ៍។ ភ្ញៀវបារាំងដែលកំពុងខឹងអាចយល់ថាអ្នកមិនយកចិត្តទុកដាក់។ ហើយកុំនិយាយ **Ce n'est pas grave** (មិនអីទេ) ព្រោះមានតែអ្នករងការខូចខាតទេដែលអាចនិយាយពាក្យនេះ។ ចូរទទួលស្គាល់ (**Je comprends**) សុំទោស (**Je vous prie de nous excuser**) រួចស្នើដំណោះស្រាយ (**Je vous propose…**)។

  បើអ្នកជាអ្នកតវ៉ាវិញ ចូររៀបរាប់ហេតុការណ៍ ហើយប្រាប់ឱ្យច្បាស់ថាអ្នកចង់បានអ្វី។
phrases:
  - { id: 1, speaker: b, fr: "Je voudrais parler à un responsable. J'ai une réclamation à faire.", km: "ខ្ញុំចង់ជួបអ្នកគ្រប់គ្រង។ ខ្ញុំមានរឿងត្រូវតវ៉ា។" }
  - { id: 2, speaker: a, fr: "C'est moi, monsieur. Dites-moi ce qui s'est passé.", km: "គឺខ្ញុំផ្ទាល់ លោក។ សូមប្រាប់ខ្ញុំថាមានរឿងអ្វីកើតឡើង។" }
  - { id: 3, speaker: b, fr: "Ma chambre n'est pas celle que j'avais réservée.", km: "បន្ទប់ខ្ញុំមិនមែនជាបន្ទប់ដែលខ្ញុំបានកក់ទេ។" }
  - { id: 4, speaker: a, fr: "Je vérifie. Vous avez raison, c'est une erreur de notre part.", km: "ខ្ញុំពិនិត្យមើលសិន។ លោកនិយាយត្រូវ នេះជាកំហុសខាងយើង។" }
  - { id: 5, speaker: b, fr: "En plus, la climatisation est en panne depuis deux jours.", km: "មិនតែប៉ុណ្ណោះ ម៉ាស៊ីនត្រជាក់ខូចពីរថ្ងៃហើយ។", say: { "plus": "plys" } }
  - { id: 6, speaker: a, fr: "L'aviez-vous signalé à la réception ?", km: "តើលោកបានជូនដំណឹងទៅកន្លែងទទួលភ្ញៀវទេ?" }
  - { id: 7, speaker: b, fr: "Oui, on m'a promis qu'un technicien passerait, mais personne n'est venu.", km: "បាទ គេសន្យាថានឹងមានជាងមក ប៉ុន្តែគ្មាននរណាមកសោះ។" }
  - { id: 8, speaker: a, fr: "Je comprends que vous soyez mécontent et je vous prie de nous excuser.", km: "ខ្ញុំយល់ពីការមិនពេញចិត្តរបស់លោក ហើយសូមលោកអភ័យទោសឱ្យយើង។" }
  - { id: 9, speaker: b, fr: "Qu'est-ce que vous comptez faire ?", km: "តើអ្នកគិតដោះស្រាយយ៉ាងម៉េច?" }
  - { id: 10, speaker: a, fr: "Je vous propose une suite, sans supplément.", km: "ខ្ញុំសូមប្ដូរជូនលោកនូវបន្ទប់ពិសេស ដោយមិនគិតថ្លៃបន្ថែម។" }
  - { id: 11, speaker: b, fr: "J'aimerais aussi que vous me remboursiez ces deux nuits.", km: "ខ្ញុំក៏ចង់ឱ្យសងថ្លៃពីរយប់នេះមកខ្ញុំវិញដែរ។" }
  - { id: 12, speaker: a, fr: "Je ne peux pas tout rembourser, mais je peux déduire une nuit de la facture.", km: "ខ្ញុំមិនអាចសងទាំងអស់បានទេ ប៉ុន្តែអាចកាត់ថ្លៃមួយយប់ចេញពីវិក្កយបត្រ។" }
  - { id: 13, speaker: b, fr: "Cela me paraît correct. Pourriez-vous le confirmer par écrit ?", km: "អ៊ីចឹងសមរម្យហើយ។ សូមបញ្ជាក់ជាលាយលក្ខណ៍អក្សរបានទេ?" }
  - { id: 14, speaker: a, fr: "Bien entendu. Je m'en occupe personnellement.", km: "ពិតជាបាន។ ខ្ញុំនឹងចាត់ចែងដោយផ្ទាល់។" }
  - { id: 15, speaker: b, fr: "Merci d'avoir trouvé une solution.", km: "អរគុណដែលបានរកដំណោះស្រាយ។" }
keywords:
  - { id: 21, fr: "une réclamation", km: "ការតវ៉ា" }
  - { id: 22, fr: "une erreur", km: "កំហុស" }
  - { id: 23, fr: "en panne", km: "ខូច (ម៉ាស៊ីន)" }
  - { id: 24, fr: "une facture", km: "វិក្កយបត្រ" }
  - { id: 25, fr: "une solution", km: "ដំណោះស្រាយ" }
