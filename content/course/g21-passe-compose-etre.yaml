id: g21
kind: grammar
level: A2
title: { km: "អតីតកាលជាមួយ être", en: "Passé composé with être", fr: "Passé composé avec être" }
body: |
  ខ្មែរប្រើ «បាន» ជាមួយគ្រប់កិរិយាសព្ទ។ បារាំងមានក្រុមតូចមួយដែលប្រើ **être** ជំនួស **avoir**។ ភាគច្រើនត្រូវនឹងពាក្យប្រាប់ទិសដៅរបស់យើង៖ ទៅ មក ចេញ ចូល ឡើង ចុះ។

  | ន័យ | ទម្រង់អតីត |
  |---|---|
  | ទៅ និងមក | **allé, venu** |
  | ចូល និងចេញ | **entré, sorti** |
  | ឡើង និងចុះ | **monté, descendu** |
  | មកដល់ និងចាកចេញ | **arrivé, parti** |
  | នៅ និងត្រឡប់ | **resté, rentré** |
  | កើត និងស្លាប់ | **né, mort** |
  | ដួល និងឆ្លងកាត់ | **tombé, passé** |

  កិរិយាសព្ទដែលមាន **se** ទាំងអស់ក៏ប្រើ **être** ដែរ៖ **Il s'est levé**។

  ## ប្ដូរតាមប្រធាន
  ក្រោយ **être** ទម្រង់អតីតប្ដូរដូចគុណនាម៖ **il est parti, elle est partie, ils sont partis, elles sont parties**។ កន្ទុយដែលថែមទាំងនេះជាទូទៅមិនប្ដូរសំឡេងទេ ប៉ុន្តែក្នុង **elle est morte** យើងឮ **t**។

  ## ពេលមានកម្មបទ
  **Sortir, monter, descendre** និង **passer** ត្រឡប់ទៅប្រើ **avoir** ពេលមានកម្មបទផ្ទាល់៖ **Je suis sorti** (ខ្ញុំបានចេញ) ប៉ុន្តែ **J'ai sorti la moto** (ខ្ញុំបានបញ្ចេញម៉ូតូ)។

  ## កំហុសដែលជួបញឹកញាប់
  មិនមែនគ្រប់ចលនាសុទ្ធតែប្រើ **être** ទេ។ ដើរ រត់ និងធ្វើដំណើរ ប្រើ **avoir**៖ **j'ai marché, j'ai couru, j'ai voyagé**។
phrases:
  - { id: 1, fr: "Je suis allé au marché ce matin.", km: "ព្រឹកមិញ ខ្ញុំបានទៅផ្សារ។" }
  - { id: 2, fr: "Elle est née au Cambodge.", km: "នាងកើតនៅកម្ពុជា។" }
  - { id: 3, fr: "Nous sommes arrivés en France en mars.", km: "យើងបានមកដល់ប្រទេសបារាំងនៅខែមីនា។" }
  - { id: 4, fr: "Tu es rentré à quelle heure ?", km: "ឯងបានត្រឡប់មកផ្ទះម៉ោងប៉ុន្មាន?" }
  - { id: 5, fr: "Mes sœurs ne sont pas venues.", km: "បងប្អូនស្រីខ្ញុំមិនបានមកទេ។" }
  - { id: 6, fr: "Il est tombé dans l'escalier.", km: "គាត់បានដួលនៅលើជណ្ដើរ។" }
  - { id: 7, fr: "Elle s'est couchée tôt.", km: "នាងបានចូលដេកពីព្រលប់។" }
  - { id: 8, fr: "J'ai passé une semaine à Paris.", km: "ខ្ញុំបានស្នាក់នៅប៉ារីសមួយសប្ដាហ៍។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «យើងបានទៅមើលកុន»។", text: "Nous ___ allés au cinéma.", answer: "sommes", wrong: ["avons", "sont", "allons"], why: "aller ប្រើ être នៅ passé composé។" }
  - { id: 2, type: choice, prompt: "ជ្រើសទម្រង់ដែលត្រូវនឹងប្រធាន។", text: "Ma mère est ___ hier.", answer: "arrivée", wrong: ["arrivé", "arrivés", "arriver"], why: "ប្រធានជាស្ត្រីម្នាក់ ដូច្នេះថែម -e។" }
  - { id: 3, type: choice, prompt: "តើកិរិយាសព្ទណាប្រើ avoir នៅ passé composé?", answer: "marcher", wrong: ["venir", "partir", "naître"], why: "marcher ប្រាប់របៀបផ្លាស់ទី មិនមែនទិសដៅទេ៖ j'ai marché។" }
  - { id: 4, type: choice, prompt: "បំពេញ៖ «គាត់បានយកវ៉ាលីចុះ»។", text: "Il ___ descendu les valises.", answer: "a", wrong: ["est", "ont", "sont"], why: "មានកម្មបទ les valises ដូច្នេះ descendre ប្រើ avoir។" }
  - { id: 5, type: typed, prompt: "សរសេរទម្រង់អតីតឱ្យត្រូវនឹងប្រធាន។", text: "Elles sont ___ (partir) à midi.", answer: "parties", why: "ប្រធានជាភេទស្រីពហុវចនៈ ដូច្នេះថែម -es។" }
  - { id: 6, type: typed, prompt: "បំបែកជា passé composé (ពីរពាក្យ)។", text: "Paul ___ (venir) chez nous.", answer: "est venu", why: "venir ប្រើ être ហើយទម្រង់អតីតគឺ venu។" }
  - { id: 7, type: typed, prompt: "សរសេរកិរិយាសព្ទជំនួយរបស់ passé composé។", text: "Ce matin, je me ___ levé tôt.", answer: "suis", why: "កិរិយាសព្ទដែលមាន se ប្រើ être ជានិច្ច។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Ils sont sortis.", wrong: ["Il est sorti.", "Ils vont sortir.", "Elles sont sorties."], ipa: ["il sɔ̃ sɔʁti", "il ɛ sɔʁti", "il vɔ̃ sɔʁtiʁ", "ɛl sɔ̃ sɔʁti"], why: "ils sont ប្រាប់ថាមានច្រើននាក់ ហើយចេញទៅរួចហើយ។" }
  - { id: 9, type: listen, prompt: "តើនាងបានធ្វើអ្វី? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Elle s'est levée.", wrong: ["Elle se lève.", "Elle s'est lavée.", "Elle va se lever."], ipa: ["ɛl sɛ ləve", "ɛl sə lɛv", "ɛl sɛ lave", "ɛl va sə ləve"], why: "s'est levée ជាអតីតកាលរបស់ se lever៖ នាងបានក្រោក។" }
  - { id: 10, type: choice, prompt: "តើ «ខ្ញុំកើតនៅខែមេសា» ថាម៉េច?", answer: "Je suis né en avril.", wrong: ["J'ai né en avril.", "Je né en avril.", "Je suis naître en avril."], why: "naître ប្រើ être ហើយទម្រង់អតីតគឺ né។" }
