id: g22
kind: grammar
level: A2
title: { km: "អតីតកាល imparfait", en: "The imparfait", fr: "L'imparfait" }
body: |
  «កាលពីក្មេង ខ្ញុំរស់នៅស្រុកស្រែ ហើយតែងតែជិះកង់ទៅរៀន»។ ប្រយោគនេះមិនប្រាប់ហេតុការណ៍ណាមួយទេ វាពិពណ៌នាជីវិតកាលនោះ។ សម្រាប់ន័យនេះ បារាំងមានអតីតកាលមួយទៀត គឺ **l'imparfait**។

  ## របៀបបង្កើត
  យកទម្រង់ **nous** នៃបច្ចុប្បន្នកាល ដក **-ons** ចេញ រួចដាក់កន្ទុយថ្មី។ **Nous faisons** ផ្ដល់គល់ពាក្យ **fais-**។

  | ប្រធាន | កន្ទុយ | ឧទាហរណ៍ |
  |---|---|---|
  | **je, tu** | **-ais** | **faisais** |
  | **il, elle** | **-ait** | **faisait** |
  | **nous** | **-ions** | **faisions** |
  | **vous** | **-iez** | **faisiez** |
  | **ils, elles** | **-aient** | **faisaient** |

  **-ais**, **-ait** និង **-aient** អានដូចគ្នា។ **Être** មានគល់ពិសេស៖ **j'étais, nous étions**។

  ## ប្រើនៅពេលណា
  - ទម្លាប់ពីមុន («តែងតែ»)៖ **Il fumait beaucoup**
  - ការពិពណ៌នា៖ **Il faisait chaud. Il y avait du monde. C'était beau.**
  - អ្វីដែលកំពុងកើតឡើងពេលនោះ៖ **À minuit, je dormais**

  ## កំហុសដែលជួបញឹកញាប់
  ពាក្យ «ធ្លាប់» មានពីរន័យ។ បើជាទម្លាប់ ប្រើ **imparfait**៖ **Avant, je fumais**។ បើជាបទពិសោធន៍ ដូច «ខ្ញុំធ្លាប់ទៅប៉ារីស» ប្រើ **passé composé** និង **déjà**៖ **Je suis déjà allé à Paris**។
phrases:
  - { id: 1, fr: "Quand j'étais petit, j'habitais à la campagne.", km: "កាលពីតូច ខ្ញុំរស់នៅស្រុកស្រែ។" }
  - { id: 2, fr: "Nous allions à l'école à vélo.", km: "យើងតែងតែជិះកង់ទៅសាលា។" }
  - { id: 3, fr: "Ma mère vendait des fruits au marché.", km: "កាលនោះ ម្ដាយខ្ញុំលក់ផ្លែឈើនៅផ្សារ។" }
  - { id: 4, fr: "Il n'y avait pas d'électricité.", km: "កាលនោះគ្មានអគ្គិសនីទេ។" }
  - { id: 5, fr: "Le soir, mes grands-parents racontaient des histoires.", km: "ពេលល្ងាច យាយតាខ្ញុំតែងតែនិទានរឿង។" }
  - { id: 6, fr: "Il faisait chaud, mais c'était agréable.", km: "ពេលនោះអាកាសធាតុក្ដៅ ប៉ុន្តែស្រណុកសុខស្រួល។" }
  - { id: 7, fr: "Où est-ce que vous travailliez avant ?", km: "ពីមុន លោកធ្វើការនៅឯណា?" }
  - { id: 8, fr: "Pardon, tu dormais ?", km: "សុំទោស អម្បាញ់មិញឯងកំពុងដេកមែនទេ?" }
questions:
  - { id: 1, type: choice, prompt: "ជ្រើស imparfait របស់ habiter។", text: "Avant, mes parents ___ à Kampot.", answer: "habitaient", wrong: ["habitait", "habitais", "habitent"], why: "ជាមួយ ils កន្ទុយគឺ -aient។" }
  - { id: 2, type: choice, prompt: "ជ្រើស imparfait របស់ finir។", text: "L'école ___ à onze heures.", answer: "finissait", wrong: ["finait", "finirait", "finissais"], why: "គល់ពាក្យមកពី nous finissons រួចថែម -ait។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ពីមុន នៅទីនេះមានផ្សារមួយ»។", text: "Avant, il y ___ un marché ici.", answer: "avait", wrong: ["était", "avais", "avaient"], why: "imparfait របស់ il y a គឺ il y avait។" }
  - { id: 4, type: choice, prompt: "តើ «ខ្ញុំធ្លាប់ទៅលីយ៉ុងម្ដង» ថាម៉េច?", answer: "Je suis déjà allé à Lyon une fois.", wrong: ["J'allais souvent à Lyon.", "Je vais aller à Lyon une fois.", "J'allais à Lyon chaque année."], why: "«ធ្លាប់» នៅទីនេះជាបទពិសោធន៍ម្ដង មិនមែនទម្លាប់ទេ។" }
  - { id: 5, type: typed, prompt: "បំបែកកិរិយាសព្ទជា imparfait។", text: "Elle ___ (être) très timide.", answer: "était", why: "être មានគល់ពិសេស ét- រួចថែម -ait។" }
  - { id: 6, type: typed, prompt: "បំបែកកិរិយាសព្ទជា imparfait។", text: "Nous ___ (jouer) dans la rue.", answer: "jouions", why: "គល់ jou- និងកន្ទុយ -ions។" }
  - { id: 7, type: typed, prompt: "បំបែកកិរិយាសព្ទជា imparfait។", text: "Chaque matin, je ___ (prendre) le bus.", answer: "prenais", why: "nous prenons ផ្ដល់គល់ pren- រួចថែម -ais។" }
  - { id: 8, type: listen, prompt: "តើអ្នកឮទម្រង់កាលមួយណា?", answer: "Il travaillait.", wrong: ["Il a travaillé.", "Il travaille.", "Il va travailler."], ipa: ["il tʁavajɛ", "il a tʁavaje", "il tʁavaj", "il va tʁavaje"], why: "មានកន្ទុយ -ait ហើយគ្មានពាក្យជំនួយ ដូច្នេះជា imparfait។" }
  - { id: 9, type: listen, prompt: "ឥឡូវ ឬពីមុន? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "nous avions", wrong: ["nous avons", "nous allions", "nous allons"], ipa: ["nu z‿avjɔ̃", "nu z‿avɔ̃", "nu z‿aljɔ̃", "nu z‿alɔ̃"], why: "សំឡេង i មុន -ons ក្នុង avions ប្រាប់ថាជា imparfait។" }
  - { id: 10, type: typed, prompt: "បំបែកកិរិយាសព្ទជា imparfait។", text: "Avant, tu ___ (boire) du café.", answer: "buvais", why: "nous buvons ផ្ដល់គល់ buv- រួចថែម -ais។" }
