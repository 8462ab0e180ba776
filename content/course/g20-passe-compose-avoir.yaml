id: g20
kind: grammar
level: A2
title: { km: "អតីតកាលជាមួយ avoir", en: "Passé composé with avoir", fr: "Passé composé avec avoir" }
body: |
  «ខ្ញុំបានទិញ» មានពាក្យជំនួយ «បាន» និងកិរិយាសព្ទ។ អតីតកាល **passé composé** ក៏មានពីរផ្នែកដែរ៖ **avoir** ជាបច្ចុប្បន្នកាល និងទម្រង់អតីតរបស់កិរិយាសព្ទ ដែលហៅថា **participe passé**៖ **J'ai acheté**។ មានតែ **avoir** ទេដែលប្ដូរតាមប្រធាន៖ **tu as acheté, nous avons acheté**។

  ## បង្កើតទម្រង់អតីត
  - **-er** ក្លាយជា **-é**៖ **mangé, parlé**
  - **-ir** ភាគច្រើនក្លាយជា **-i**៖ **fini, dormi**
  - **-dre** ភាគច្រើនក្លាយជា **-du**៖ **attendu, perdu**

  | ទម្រង់ដើម | ទម្រង់អតីតពិសេស |
  |---|---|
  | **être, avoir** | **été, eu** |
  | **faire, dire** | **fait, dit** |
  | **prendre, mettre** | **pris, mis** |
  | **voir, boire, lire** | **vu, bu, lu** |
  | **pouvoir, vouloir** | **pu, voulu** |
  | **écrire, ouvrir** | **écrit, ouvert** |

  ## «មិនបាន» «មិនទាន់» «ហើយ»
  ពាក្យ **pas**, **pas encore** និង **déjà** នៅចន្លោះផ្នែកទាំងពីរ៖ **Je n'ai pas mangé. Je n'ai pas encore mangé. J'ai déjà mangé.**

  ## កំហុសដែលជួបញឹកញាប់
  ពេលមាន «ម្សិលមិញ» ខ្មែរមិនបាច់ថា «បាន» ទេ។ ក្នុងភាសាបារាំង ទោះមាន **hier** ហើយ ក៏កិរិយាសព្ទត្រូវតែជាអតីតកាលដែរ៖ **Hier, j'ai travaillé**។
phrases:
  - { id: 1, fr: "Hier, j'ai acheté un vélo.", km: "ម្សិលមិញ ខ្ញុំបានទិញកង់មួយ។" }
  - { id: 2, fr: "Tu as déjà mangé ?", km: "ឯងញ៉ាំបាយហើយឬនៅ?" }
  - { id: 3, fr: "Elle a perdu ses clés.", km: "នាងបានធ្វើឱ្យបាត់កូនសោ។" }
  - { id: 4, fr: "Nous avons pris le train ce matin.", km: "ព្រឹកមិញ យើងបានជិះរថភ្លើង។" }
  - { id: 5, fr: "Vous avez bien dormi ?", km: "លោកសម្រាន្តលក់ស្រួលទេ?" }
  - { id: 6, fr: "Ils ont fait les courses samedi dernier.", km: "ពួកគេបានទៅផ្សារកាលពីថ្ងៃសៅរ៍មុន។" }
  - { id: 7, fr: "Je n'ai pas vu ton message.", km: "ខ្ញុំមិនបានឃើញសាររបស់ឯងទេ។" }
  - { id: 8, fr: "On n'a pas encore fini.", km: "យើងធ្វើមិនទាន់ហើយទេ។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «ម្សិលមិញ ខ្ញុំធ្វើការ»។", text: "Hier, j'ai ___.", answer: "travaillé", wrong: ["travailler", "travaille", "travaillez"], why: "ក្រោយ avoir កិរិយាសព្ទ -er បញ្ចប់ដោយ -é។" }
  - { id: 2, type: choice, prompt: "តើ «ខ្ញុំមិនបានបង់លុយទេ» ថាម៉េច?", answer: "Je n'ai pas payé.", wrong: ["Je n'ai payé pas.", "J'ai ne payé pas.", "Je ne pas payé."], why: "ne…pas គៀបតែ avoir ប៉ុណ្ណោះ។" }
  - { id: 3, type: choice, prompt: "បំពេញ៖ «ពួកគេបានលក់ផ្ទះ»។", text: "Ils ___ vendu leur maison.", answer: "ont", wrong: ["sont", "vont", "a"], why: "vendre ប្រើ avoir ហើយជាមួយ ils គឺ ont។" }
  - { id: 4, type: choice, prompt: "ជ្រើសទម្រង់អតីតរបស់ avoir។", text: "Elle a ___ un bébé.", answer: "eu", wrong: ["été", "avé", "vu"], why: "ទម្រង់អតីតរបស់ avoir គឺ eu ដែលអានដូចស្រៈ u។" }
  - { id: 5, type: typed, prompt: "សរសេរទម្រង់អតីត (participe passé)។", text: "Vous avez ___ (choisir) ?", answer: "choisi", why: "កន្ទុយ -ir ក្លាយជា -i។" }
  - { id: 6, type: typed, prompt: "សរសេរទម្រង់អតីត (participe passé)។", text: "J'ai ___ (prendre) une photo.", answer: "pris", why: "prendre មានទម្រង់អតីតពិសេស គឺ pris។" }
  - { id: 7, type: typed, prompt: "បំបែកជា passé composé (ពីរពាក្យ)។", text: "Nous ___ (attendre) une heure.", answer: "avons attendu", why: "avons ដើរតាម nous ហើយ attendre ក្លាយជា attendu។" }
  - { id: 8, type: listen, prompt: "បច្ចុប្បន្ន ឬអតីត? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "J'ai fini.", wrong: ["Je finis.", "Je vais finir.", "Il a fini."], ipa: ["ʒe fini", "ʒə fini", "ʒə vɛ finiʁ", "il a fini"], why: "j'ai អានដោយញញឹម រីឯ je មូលមាត់។ ស្រៈនេះប្រាប់ថាជាអតីតកាល។" }
  - { id: 9, type: listen, prompt: "តើរឿងនេះកើតឡើងពេលណា? ជ្រើសអ្វីដែលអ្នកឮ។", answer: "Il a mangé.", wrong: ["Il va manger.", "Il mange.", "Ils ont mangé."], ipa: ["il a mɑ̃ʒe", "il va mɑ̃ʒe", "il mɑ̃ʒ", "il z‿ɔ̃ mɑ̃ʒe"], why: "mangé និង manger អានដូចគ្នា តែ a ប្រាប់ថាញ៉ាំរួចហើយ។" }
  - { id: 10, type: typed, prompt: "បំពេញ៖ «ខ្ញុំមិនទាន់បានញ៉ាំទេ»។", text: "Je n'ai pas ___ mangé.", answer: "encore", why: "«មិនទាន់» គឺ ne…pas encore។" }
