id: g31
kind: grammar
level: B1
title: { km: "ជ្រើសអតីតកាល", en: "Which past tense?", fr: "Passé composé ou imparfait" }
body: |
  «ខ្ញុំកំពុងដេក ស្រាប់តែទូរសព្ទរោទ៍»។ ពាក្យ «កំពុង» ប្រាប់ស្ថានភាព ហើយ «ស្រាប់តែ» នាំហេតុការណ៍ចូលមក។ បារាំងបង្ហាញភាពខុសគ្នានេះដោយកាលពីរ៖ **Je dormais quand le téléphone a sonné**។

  ## សួរខ្លួនឯងពីរសំណួរ
  «ពេលនោះយ៉ាងម៉េច?» ឆ្លើយដោយ **imparfait**។ «រួចមានអ្វីកើតឡើង?» ឆ្លើយដោយ **passé composé**។

  | **imparfait** | **passé composé** |
  |---|---|
  | កំពុង កាលនោះ | ស្រាប់តែ ក៏ រួច |
  | ទម្លាប់ | ចំនួនដងជាក់លាក់ |
  | ស្ថានភាព | ការប្រែប្រួល |
  | **d'habitude** | **un jour** |
  | **pendant que** | **tout à coup** |

  ## ហេតុ និងផល
  ស្ថានភាពដែលជាមូលហេតុច្រើនជា **imparfait** ហើយអ្វីដែលយើងធ្វើជា **passé composé**៖ **J'avais faim, alors j'ai acheté du pain** (ខ្ញុំឃ្លាន ក៏ទិញនំប៉័ង)។

  ## កិរិយាសព្ទតែមួយ ន័យពីរ
  **J'avais peur** គឺខ្លាចស្រាប់។ **J'ai eu peur** គឺភ័យឡើងនៅខណៈនោះ។

  ## កំហុសដែលជួបញឹកញាប់
  កុំជ្រើសតាម «យូរ ឬឆាប់»។ រឿងដែលមានដើមមានចុងច្បាស់ ប្រើ **passé composé** ទោះយូរប៉ុណ្ណាក៏ដោយ៖ **Il a vécu trente ans à Paris**។
phrases:
  - { id: 1, fr: "Je dormais quand le téléphone a sonné.", km: "ខ្ញុំកំពុងដេក ស្រាប់តែទូរសព្ទរោទ៍។" }
  - { id: 2, fr: "Il pleuvait, alors nous avons pris un taxi.", km: "មេឃកំពុងភ្លៀង យើងក៏ជិះតាក់ស៊ី។" }
  - { id: 3, fr: "Elle avait vingt ans quand elle est arrivée en France.", km: "ពេលមកដល់ប្រទេសបារាំង នាងអាយុម្ភៃឆ្នាំ។" }
  - { id: 4, fr: "Je ne suis pas venu parce que j'étais malade.", km: "ខ្ញុំមិនបានមក ព្រោះខ្ញុំឈឺ។" }
  - { id: 5, fr: "Je roulais lentement. Tout à coup, un chien a traversé.", km: "ខ្ញុំកំពុងបើកយឺតៗ ស្រាប់តែឆ្កែមួយរត់កាត់។" }
  - { id: 6, fr: "Il est entré, il a posé son sac et il s'est assis.", km: "គាត់ចូលមក ដាក់កាបូបចុះ រួចអង្គុយ។" }
  - { id: 7, fr: "Mon père a enseigné pendant trente ans.", km: "ឪពុកខ្ញុំបានបង្រៀនអស់រយៈពេលសាមសិបឆ្នាំ។" }
  - { id: 8, fr: "D'habitude, je prenais le métro, mais ce jour-là, j'ai marché.", km: "ធម្មតាខ្ញុំជិះរថភ្លើងក្រោមដី ប៉ុន្តែថ្ងៃនោះខ្ញុំដើរ។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ខ្ញុំកំពុងធ្វើម្ហូប ពេលគាត់មកដល់»។", text: "Je ___ la cuisine quand il est arrivé.", answer: "faisais", wrong: ["ferai", "fais", "suis fait"], why: "សកម្មភាពដែលកំពុងប្រព្រឹត្តទៅពេលនោះ ប្រើ imparfait។" }
  - { id: 2, type: choice, prompt: "បំពេញ៖ «នាងកំពុងរត់ ស្រាប់តែដួល»។", text: "Elle courait et, tout à coup, elle ___.", answer: "est tombée", wrong: ["tomber", "a tombé", "tombera"], why: "ហេតុការណ៍ភ្លាមៗប្រើ passé composé ហើយ tomber ប្រើ être។" }
  - { id: 3, type: choice, prompt: "ជ្រើសកាលដែលត្រូវ។", text: "Quand il ___ petit, il habitait à Takéo.", answer: "était", wrong: ["a été", "est", "sera"], why: "វ័យកុមារជាស្ថានភាព ដូច្នេះប្រើ imparfait។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «ម្សិលមិញ ខ្ញុំទូរសព្ទបីដង»។", text: "Hier, ___ trois fois.", answer: "j'ai appelé", wrong: ["j'appelais", "j'appellerai", "je suis appelé"], why: "ចំនួនដងជាក់លាក់ដែលចប់ហើយ ប្រើ passé composé។" }
  - { id: 5, type: typed, prompt: "ប្រើ passé composé ឬ imparfait៖ «ពីមុន យើងតែងតែទៅវត្ត»។", text: "Avant, nous ___ (aller) à la pagode chaque semaine.", answer: "allions", why: "ទម្លាប់ពីមុន ប្រើ imparfait។" }
  - { id: 6, type: typed, prompt: "ប្រើ passé composé ឬ imparfait៖ «ស្រាប់តែមានគេបើកទ្វារ»។", text: "Soudain, quelqu'un ___ (ouvrir) la porte.", answer: "a ouvert", why: "soudain នាំហេតុការណ៍ថ្មី ដូច្នេះប្រើ passé composé។" }
  - { id: 7, type: typed, prompt: "ប្រើ passé composé ឬ imparfait៖ «ពេលខ្ញុំមកដល់ផ្ទះ កូនៗកំពុងដេក»។", text: "Quand je suis rentré, les enfants ___ (dormir).", answer: "dormaient", accepted: ["étaient en train de dormir"], why: "កូនៗដេកតាំងពីមុនខ្ញុំមកដល់ ដូច្នេះប្រើ imparfait។" }
  - { id: 8, type: listen, prompt: "ស្ថានភាព ឬហេតុការណ៍? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "J'ai eu peur.", wrong: ["J'avais peur.", "J'ai peur.", "J'aurai peur."], ipa: ["ʒe y pœʁ", "ʒavɛ pœʁ", "ʒe pœʁ", "ʒɔʁe pœʁ"], why: "j'ai eu ប្រាប់ថាការភ័យកើតឡើងនៅខណៈមួយ។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Elle chantait.", wrong: ["Elle a chanté.", "Elle chante.", "Elles ont chanté."], ipa: ["ɛl ʃɑ̃tɛ", "ɛl a ʃɑ̃te", "ɛl ʃɑ̃t", "ɛl z‿ɔ̃ ʃɑ̃te"], why: "មានកន្ទុយ -ait ហើយគ្មាន a ឬ ont នៅមុខ៖ នាងកំពុងច្រៀងពេលនោះ។" }
  - { id: 10, type: choice, prompt: "តើប្រយោគណាប្រាប់ថា យើងចាំគាត់មកដល់សិន ទើបញ៉ាំបាយ?", answer: "Quand il est arrivé, on a mangé.", wrong: ["Quand il est arrivé, on mangeait.", "Il est arrivé pendant le repas.", "Il est arrivé après le repas."], why: "passé composé ពីរ ប្រាប់ហេតុការណ៍ពីរដែលកើតបន្តគ្នា។" }
