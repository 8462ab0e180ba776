id: g29
kind: grammar
level: A2
title: { km: "មិនដែល លែង គ្មានអ្វី", en: "Never, nothing, only", fr: "Jamais, rien, personne" }
body: |
  ខ្មែរប្ដូរន័យបដិសេធដោយប្ដូរពាក្យខាងមុខ៖ មិន មិនដែល លែង។ បារាំងទុក **ne** នៅដដែល ហើយប្ដូរពាក្យ **pas** វិញ។

  | ខ្មែរ | បារាំង | ផ្ទុយពី |
  |---|---|---|
  | មិនដែល | **ne… jamais** | **toujours** |
  | លែង អស់ហើយ | **ne… plus** | **encore** |
  | គ្មានអ្វី | **ne… rien** | **quelque chose** |
  | គ្មាននរណា | **ne… personne** | **quelqu'un** |

  ដូចក្រោយ **pas** ដែរ **un, du, des** ក្លាយជា **de**៖ **Il n'y a plus de riz** (អស់បាយហើយ)។

  ## ទីតាំង
  នៅ **passé composé** ពាក្យ **jamais, plus, rien** នៅមុខទម្រង់អតីត ប៉ុន្តែ **personne** នៅក្រោយ៖ **Je n'ai rien vu. Je n'ai vu personne.**

  **Rien** និង **personne** អាចធ្វើជាប្រធាន ដោយនៅតែមាន **ne**៖ **Personne ne répond**។

  ## «តែ»
  **Ne… que** មើលទៅដូចបដិសេធ ប៉ុន្តែមានន័យថា «តែ…ទេ»៖ **Je n'ai que cinq euros** (ខ្ញុំមានតែប្រាំអឺរ៉ូទេ)។ ពាក្យនាំមុខមិនប្ដូរឡើយ៖ **Il ne boit que du thé**។

  ## កំហុសដែលជួបញឹកញាប់
  ពាក្យទាំងនេះជំនួស **pas** ដូច្នេះកុំថែម **pas** ទៀត។ «ខ្ញុំមិនឃើញអ្វីទេ» គឺ **Je ne vois rien**។
phrases:
  - { id: 1, fr: "Je ne bois jamais d'alcool.", km: "ខ្ញុំមិនដែលផឹកស្រាទេ។" }
  - { id: 2, fr: "Elle n'a jamais vu la neige.", km: "នាងមិនដែលឃើញព្រិលទេ។" }
  - { id: 3, fr: "Mon père ne travaille plus.", km: "ឪពុកខ្ញុំលែងធ្វើការហើយ។", say: { "plus": "ply" } }
  - { id: 4, fr: "Il n'y a plus de pain.", km: "អស់នំប៉័ងហើយ។", say: { "plus": "ply" } }
  - { id: 5, fr: "Je n'ai rien compris.", km: "ខ្ញុំមិនបានយល់អ្វីសោះ។" }
  - { id: 6, fr: "Nous ne connaissons personne ici.", km: "យើងមិនស្គាល់នរណាម្នាក់នៅទីនេះទេ។" }
  - { id: 7, fr: "Personne ne répond.", km: "គ្មាននរណាឆ្លើយទេ។" }
  - { id: 8, fr: "Je n'ai que cinq euros.", km: "ខ្ញុំមានតែប្រាំអឺរ៉ូទេ។" }
questions:
  - { id: 1, type: choice, prompt: "បំពេញ៖ «គាត់លែងជក់បារីហើយ»។", text: "Il ne fume ___.", answer: "plus", wrong: ["jamais", "personne", "que"], why: "«លែង» គឺ ne…plus៖ ពីមុនធ្វើ ឥឡូវឈប់។" }
  - { id: 2, type: choice, prompt: "តើ «ខ្ញុំមិនបានទិញអ្វីទេ» ថាម៉េច?", answer: "Je n'ai rien acheté.", wrong: ["Je n'ai pas acheté rien.", "Je ne rien ai acheté.", "Je n'ai acheté personne."], why: "rien ជំនួស pas ហើយនៅមុខទម្រង់អតីត។" }
  - { id: 3, type: choice, prompt: "តើ «ខ្ញុំមិនបានឃើញនរណាទេ» ថាម៉េច?", answer: "Je n'ai vu personne.", wrong: ["Je n'ai personne vu.", "Je n'ai pas vu personne.", "Personne ne m'a vu."], why: "personne ជាកម្មបទ នៅក្រោយទម្រង់អតីត ដោយគ្មាន pas។" }
  - { id: 4, type: choice, prompt: "តើប្រយោគណាមានន័យដូចប្រយោគនេះ?", text: "Elle n'a qu'un frère.", answer: "Elle a seulement un frère.", wrong: ["Elle n'a pas de frère.", "Elle n'a plus de frère.", "Elle a beaucoup de frères."], why: "ne…que មានន័យថា «តែ» ដូច seulement។" }
  - { id: 5, type: typed, prompt: "បំពេញ៖ «ខ្ញុំមិនដែលជិះយន្តហោះទេ»។", text: "Je n'ai ___ pris l'avion.", answer: "jamais", accepted: ["encore jamais", "jamais encore"], why: "«មិនដែល» គឺ ne…jamais។" }
  - { id: 6, type: typed, prompt: "បំពេញ៖ «គ្មាននរណាមកទេ»។", text: "___ n'est venu.", answer: "Personne", accepted: ["Nul"], why: "personne ជាប្រធាន នៅដើមប្រយោគ ហើយ ne នៅដដែល។" }
  - { id: 7, type: typed, prompt: "បំពេញ៖ «គាត់ផឹកតែកាហ្វេប៉ុណ្ណោះ»។", text: "Il ne boit ___ du café.", answer: "que", why: "que នៅមុខរបស់តែមួយដែលគាត់ផឹក ដូចពាក្យ «តែ»។" }
  - { id: 8, type: listen, prompt: "ស្ដាប់ពាក្យបដិសេធ។ តើអ្នកឮអ្វី?", answer: "Il ne mange plus.", wrong: ["Il ne mange pas.", "Il ne mange rien.", "Il ne mange jamais."], ipa: ["il nə mɑ̃ʒ ply", "il nə mɑ̃ʒ pa", "il nə mɑ̃ʒ ʁjɛ̃", "il nə mɑ̃ʒ ʒamɛ"], say: { "plus": "ply" }, why: "ក្នុងន័យ «លែង» អក្សរ s របស់ plus មិនអានទេ។" }
  - { id: 9, type: listen, prompt: "ស្ដាប់ រួចជ្រើសប្រយោគដែលអ្នកឮ។", answer: "Il n'y a rien.", wrong: ["Il n'a rien.", "Il n'y a personne.", "Il ne dit rien."], ipa: ["il nj a ʁjɛ̃", "il na ʁjɛ̃", "il nj a pɛʁsɔn", "il nə di ʁjɛ̃"], why: "il n'y a rien គឺ «គ្មានអ្វីទេ»។" }
  - { id: 10, type: choice, prompt: "បំពេញ៖ «យើងអស់ស្ករហើយ»។", text: "Nous n'avons plus ___ sucre.", answer: "de", wrong: ["pas", "des", "de la"], why: "ក្រោយ ne…plus ពាក្យ du ក្លាយជា de។" }
