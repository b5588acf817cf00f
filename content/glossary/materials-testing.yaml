- en: concrete
  zh: 混凝土
  synonyms: [conc]
  zhSynonyms: [三合土]
  site: [石屎, 石矢]
  mainland: [砼]
  definition: A mixture of cement, aggregate and water that is placed wet and hardens into a stone-like material.
  definitionZh: 由水泥、骨料及水拌成，澆築後硬化如石的材料。
  related: [cement, aggregate, reinforced-concrete]
- en: cement
  zh: 水泥
  site: [英泥, 紅毛泥]
  definition: A fine powder that reacts with water and hardens, binding concrete and mortar.
  definitionZh: 遇水反應而硬化的幼細粉末，是混凝土及砂漿的黏結料。
  related: [portland-cement, hydration]
- en: Portland cement
  zh: 波特蘭水泥
  abbreviations: [OPC, PC]
  synonyms: [ordinary Portland cement, CEM I]
  zhSynonyms: [普通波特蘭水泥, 普通水泥]
  mainland: [硅酸盐水泥]
  definition: The general-purpose cement made by grinding clinker with a little gypsum.
  definitionZh: 把熟料加少量石膏磨成的通用水泥。
  related: [cement, clinker]
- en: rapid-hardening cement
  zh: 快硬水泥
  abbreviations: [RHPC]
  site: [快乾英泥]
  mainland: [早强水泥]
  definition: Cement that gains strength faster than ordinary cement in its first days.
  definitionZh: 在最初數天強度增長較普通水泥快的水泥。
  related: [portland-cement, accelerator]
- en: sulphate-resisting cement
  zh: 抗硫酸鹽水泥
  abbreviations: [SRPC]
  synonyms: [sulfate-resisting cement]
  definition: Cement low in tricalcium aluminate, for concrete exposed to sulphates.
  definitionZh: 鋁酸三鈣含量低的水泥，用於接觸硫酸鹽的混凝土。
  related: [sulphate-attack, portland-cement]
- en: white cement
  zh: 白水泥
  site: [白英泥]
  definition: Cement made with very little iron, used for pale finishes and tile joints.
  definitionZh: 含鐵量極低的水泥，用於淺色飾面及瓷磚填縫。
  related: [cement, mortar]
- en: clinker
  zh: 水泥熟料
  zhSynonyms: [熟料]
  definition: Hard nodules made by firing limestone and clay in a kiln, ground to make cement.
  definitionZh: 把石灰石及黏土在窯內煅燒而成的硬粒，磨細後製成水泥。
  related: [portland-cement, gypsum]
- en: pulverised fuel ash
  zh: 粉煤灰
  abbreviations: [PFA]
  synonyms: [fly ash, pulverized fuel ash]
  zhSynonyms: [煤灰, 飛灰]
  definition: Fine ash from coal-fired power stations that replaces part of the cement, lowering heat and permeability.
  definitionZh: 燃煤發電廠產生的幼灰，可取代部分水泥，降低水化熱及滲透性。
  related: [ground-granulated-blast-furnace-slag, cementitious-content]
- en: ground granulated blast-furnace slag
  zh: 粒化高爐礦渣粉
  abbreviations: [GGBS, GGBFS]
  zhSynonyms: [礦渣粉]
  mainland: [矿粉]
  definition: A powdered by-product of ironmaking that replaces cement, improving chloride resistance and cutting carbon.
  definitionZh: 煉鐵副產品磨成的粉末，可取代水泥，提高抗氯能力並減碳。
  related: [pulverised-fuel-ash, cementitious-content]
- en: silica fume
  zh: 硅灰
  abbreviations: [CSF]
  synonyms: [microsilica, condensed silica fume]
  zhSynonyms: [矽灰, 微矽粉]
  definition: An extremely fine silica powder added to make dense, high-strength concrete.
  definitionZh: 極幼細的二氧化硅粉末，用以配製密實的高強度混凝土。
  related: [high-strength-concrete, superplasticiser]
- en: aggregate
  zh: 骨料
  zhSynonyms: [石料, 集料, 碎石, 粒料]
  site: [沙石]
  definition: The crushed rock, gravel or sand that makes up most of concrete and asphalt.
  definitionZh: 構成混凝土及瀝青物料大部分體積的碎石、礫石或砂。
  related: [coarse-aggregate, fine-aggregate]
- en: coarse aggregate
  zh: 粗骨料
  zhSynonyms: [粗石料, 粗集料]
  site: [石仔]
  mainland: [石子]
  definition: The stone fraction of a mix, commonly of 10 mm or 20 mm nominal size.
  definitionZh: 拌合料中的石粒部分，常用標稱尺寸為10或20毫米。
  related: [fine-aggregate, flakiness-index]
- en: fine aggregate
  zh: 細骨料
  zhSynonyms: [幼骨料, 細集料]
  definition: The sand-sized fraction of a mix, which fills the gaps between the stones.
  definitionZh: 拌合料中砂粒大小的部分，用以填充石粒間的空隙。
  related: [sand, crushed-rock-fines]
- en: sand
  zh: 砂
  synonyms: [river sand]
  zhSynonyms: [沙, 河沙]
  mainland: [砂子]
  definition: Granular material finer than gravel and coarser than silt, used in mortar, concrete and fill.
  definitionZh: 比礫石細而比粉土粗的粒料，用於砂漿、混凝土及填土。
  related: [fine-aggregate, manufactured-sand]
- en: crushed rock fines
  zh: 石粉
  abbreviations: [CRF]
  synonyms: [stone fines, stone dust]
  mainland: [石屑]
  definition: Sand-sized material from crushing rock, the usual fine aggregate in Hong Kong concrete.
  definitionZh: 碎石過程所得的砂粒大小物料，是香港混凝土常用的細骨料。
  related: [fine-aggregate, manufactured-sand]
- en: manufactured sand
  zh: 機製砂
  synonyms: [M-sand]
  zhSynonyms: [人造砂]
  definition: Crushed rock shaped and graded to replace river sand.
  definitionZh: 經整形及分級、用以取代河砂的碎石粒料。
  related: [sand, crushed-rock-fines]
- en: recycled aggregate
  zh: 再造骨料
  abbreviations: [RCA]
  synonyms: [recycled concrete aggregate]
  zhSynonyms: [循環再造碎石]
  mainland: [再生骨料]
  definition: Aggregate made by crushing old concrete and other hard demolition material.
  definitionZh: 把舊混凝土及其他堅硬拆卸物料壓碎而成的骨料。
  related: [aggregate, water-absorption]
- en: admixture
  zh: 外加劑
  synonyms: [additive]
  zhSynonyms: [摻合劑, 混合劑, 添加劑, 摻加劑]
  definition: A chemical added in small doses to change how concrete flows, sets or performs.
  definitionZh: 少量加入以改變混凝土流動性、凝結或性能的化學品。
  related: [superplasticiser, retarder, accelerator]
- en: plasticiser
  zh: 減水劑
  synonyms: [water-reducing admixture, plasticizer]
  zhSynonyms: [塑化劑, 增塑劑]
  definition: An admixture that gives the same workability with less water.
  definitionZh: 以較少用水達致相同和易性的外加劑。
  related: [superplasticiser, workability]
- en: superplasticiser
  zh: 高效減水劑
  synonyms: [high-range water reducer, superplasticizer]
  zhSynonyms: [超塑化劑]
  definition: A powerful water-reducing admixture for flowing or high-strength concrete.
  definitionZh: 用於高流動性或高強度混凝土的強效減水外加劑。
  related: [plasticiser, self-compacting-concrete]
- en: retarder
  zh: 緩凝劑
  synonyms: [retarding admixture]
  definition: An admixture that delays setting, for hot weather, long hauls or large pours.
  definitionZh: 延遲凝結的外加劑，適用於炎熱天氣、長途運送或大量澆築。
  related: [setting-time, cold-joint]
- en: accelerator
  zh: 速凝劑
  synonyms: [accelerating admixture]
  zhSynonyms: [促凝劑, 早強劑]
  site: [快乾水]
  definition: An admixture that speeds setting or early strength gain.
  definitionZh: 加快凝結或早期強度增長的外加劑。
  related: [shotcrete, setting-time]
- en: air-entraining agent
  zh: 引氣劑
  zhSynonyms: [輸氣劑]
  definition: An admixture that forms tiny stable air bubbles to improve cohesion and frost resistance.
  definitionZh: 產生微小穩定氣泡以改善黏聚性及抗凍性的外加劑。
  related: [admixture, workability]
- en: waterproofing admixture
  zh: 防水劑
  synonyms: [integral waterproofer]
  zhSynonyms: [防水外加劑]
  site: [防水粉]
  definition: An admixture that reduces the passage of water through concrete or mortar.
  definitionZh: 減少水分滲過混凝土或砂漿的外加劑。
  related: [waterproof-concrete, admixture]
- en: ready-mixed concrete
  zh: 預拌混凝土
  abbreviations: [RMC]
  synonyms: [ready-mix]
  site: [預拌石屎]
  mainland: [商品混凝土, 商砼]
  definition: Concrete batched at a plant and delivered fresh by mixer truck.
  definitionZh: 在配料廠拌製、以攪拌車運到地盤的混凝土。
  related: [quality-scheme-for-the-production-and-supply-of-concrete, slump-test]
- en: concrete grade
  zh: 混凝土等級
  synonyms: [grade strength, strength class]
  zhSynonyms: [混凝土強度等級]
  mainland: [混凝土标号]
  definition: The class of a concrete named by its specified 28-day cube strength in megapascals, such as C45.
  definitionZh: 按指定28天立方體強度（兆帕斯卡）劃分的混凝土級別，例如C45。
  related: [characteristic-strength, cube-test]
- en: mix design
  zh: 配合比設計
  synonyms: [concrete mix, mix proportion]
  zhSynonyms: [混凝土配方, 配合比]
  definition: Choosing the proportions of ingredients to reach the required strength, workability and durability.
  definitionZh: 選定各成分的比例，以達到所需強度、和易性及耐久性。
  related: [trial-mix, water-cement-ratio]
- en: designed mix
  zh: 設計配比混凝土
  synonyms: [designed mix concrete]
  zhSynonyms: [設計混合料]
  definition: Concrete specified by performance, with the producer choosing the proportions.
  definitionZh: 按性能訂明、由生產商決定配合比的混凝土。
  related: [prescribed-mix, mix-design]
- en: prescribed mix
  zh: 規定配比混凝土
  synonyms: [standard mix]
  zhSynonyms: [標準配比混凝土]
  definition: Concrete specified by fixed proportions, generally for minor work.
  definitionZh: 按固定配合比訂明的混凝土，一般用於次要工程。
  related: [designed-mix, mix-design]
- en: trial mix
  zh: 試拌
  synonyms: [plant trial]
  zhSynonyms: [試配]
  definition: A batch made and tested to prove a mix before it is used in the works.
  definitionZh: 正式使用前為驗證配合比而拌製及測試的一批拌合料。
  related: [mix-design, cube-test]
- en: water-cement ratio
  zh: 水灰比
  abbreviations: [W/C]
  synonyms: [water-binder ratio]
  zhSynonyms: [水膠比]
  definition: The mass of free water divided by that of cement; a lower ratio gives stronger, more durable concrete.
  definitionZh: 自由水與水泥的質量比，比值越低混凝土越堅固耐用。
  related: [mix-design, workability]
- en: cementitious content
  zh: 膠凝材料含量
  synonyms: [cement content, binder content]
  zhSynonyms: [水泥含量]
  mainland: [胶凝材料用量]
  definition: The mass of cement plus materials such as fly ash and slag in a cubic metre of concrete.
  definitionZh: 每立方米混凝土中水泥連同粉煤灰、礦渣粉等材料的質量。
  related: [pulverised-fuel-ash, heat-of-hydration]
- en: high-strength concrete
  zh: 高強度混凝土
  abbreviations: [HSC]
  mainland: [高强混凝土]
  definition: Concrete above about grade C60, used to reduce the size of columns and walls in towers.
  definitionZh: 等級高於約C60的混凝土，用以縮小高樓柱及牆的尺寸。
  related: [silica-fume, concrete-grade]
- en: ultra-high-performance concrete
  zh: 超高性能混凝土
  abbreviations: [UHPC]
  definition: A very dense, usually steel-fibre-reinforced concrete several times stronger than normal concrete.
  definitionZh: 極為密實、通常摻有鋼纖維、強度為普通混凝土數倍的混凝土。
  related: [high-strength-concrete, fibre-reinforced-concrete]
- en: self-compacting concrete
  zh: 自密實混凝土
  abbreviations: [SCC]
  synonyms: [self-consolidating concrete]
  zhSynonyms: [自動密實混凝土]
  definition: Concrete fluid enough to fill formwork and surround bars without vibration.
  definitionZh: 流動性高、毋須震搗即可填滿模板並包裹鋼筋的混凝土。
  related: [slump-flow-test, superplasticiser]
- en: lightweight concrete
  zh: 輕質混凝土
  zhSynonyms: [輕混凝土]
  site: [輕質石屎]
  mainland: [轻混凝土]
  definition: Concrete made less dense with porous aggregate or air voids.
  definitionZh: 以多孔骨料或氣孔減低密度的混凝土。
  related: [foamed-concrete, autoclaved-aerated-concrete]
- en: mass concrete
  zh: 大體積混凝土
  zhSynonyms: [無筋混凝土]
  definition: Concrete cast in bulk, thick enough to need heat control; in Hong Kong also unreinforced concrete used for its weight.
  definitionZh: 體積大至須控制水化熱的混凝土；在香港亦指靠重量發揮作用的無筋混凝土。
  related: [heat-of-hydration, plain-concrete]
- en: plain concrete
  zh: 素混凝土
  synonyms: [unreinforced concrete]
  zhSynonyms: [無筋混凝土]
  definition: Concrete with no structural reinforcement.
  definitionZh: 不設受力鋼筋的混凝土。
  related: [mass-concrete, reinforced-concrete]
- en: lean concrete
  zh: 貧混凝土
  synonyms: [lean mix]
  definition: Low-strength concrete with little cement, used for filling and road bases.
  definitionZh: 水泥含量少的低強度混凝土，用於填充及道路基層。
  related: [blinding, plain-concrete]
- en: blinding
  zh: 墊層
  synonyms: [blinding layer, blinding concrete]
  zhSynonyms: [混凝土墊層]
  site: [草鞋底, 草鞋]
  definition: A thin layer of concrete on the formation that gives a clean, level surface for fixing reinforcement.
  definitionZh: 鋪於平整面上的薄層混凝土，為紮鐵提供清潔平坦的底面。
  related: [lean-concrete, formation-level]
- en: no-fines concrete
  zh: 無砂混凝土
  zhSynonyms: [無細骨料混凝土]
  definition: Porous concrete made without sand, used as free-draining fill on slopes and behind walls.
  definitionZh: 不含砂的多孔混凝土，用作斜坡及牆後的透水填料。
  related: [filter-layer, coarse-aggregate]
- en: foamed concrete
  zh: 泡沫混凝土
  synonyms: [foam concrete]
  zhSynonyms: [發泡混凝土]
  definition: A light, flowing cement mix filled with foam, used to fill voids and raise floors.
  definitionZh: 摻入泡沫的輕質流動水泥拌合料，用以填充空隙及墊高地台。
  related: [lightweight-concrete, density]
- en: fibre-reinforced concrete
  zh: 纖維混凝土
  abbreviations: [FRC, SFRC]
  synonyms: [steel fibre concrete]
  zhSynonyms: [纖維增強混凝土]
  definition: Concrete containing short steel or synthetic fibres that control cracking and add toughness.
  definitionZh: 摻有短鋼纖維或合成纖維以控制裂縫及增加韌性的混凝土。
  related: [shotcrete, toughness]
- en: glass fibre reinforced concrete
  zh: 玻璃纖維混凝土
  abbreviations: [GRC, GFRC]
  mainland: [玻璃纤维增强水泥]
  definition: A cement mortar with alkali-resistant glass fibres, moulded into thin panels and ornaments.
  definitionZh: 摻有耐鹼玻璃纖維的水泥砂漿，可模製成薄板及裝飾件。
  related: [fibre-reinforced-concrete, precast-concrete]
- en: shotcrete
  zh: 噴射混凝土
  synonyms: [sprayed concrete, gunite]
  site: [噴漿]
  definition: Concrete sprayed at high speed onto a slope, tunnel wall or repair area.
  definitionZh: 以高速噴到斜坡、隧道壁或修補位置的混凝土。
  related: [accelerator, mesh-reinforcement, chunam]
- en: waterproof concrete
  zh: 防水混凝土
  synonyms: [watertight concrete]
  site: [防水石屎]
  mainland: [抗渗混凝土]
  definition: Low-permeability concrete for basements and tanks.
  definitionZh: 用於地庫及水箱的低滲透性混凝土。
  related: [waterproofing-admixture, waterstop]
- en: autoclaved aerated concrete
  zh: 蒸壓加氣混凝土
  abbreviations: [AAC, ALC]
  synonyms: [aerated concrete]
  zhSynonyms: [加氣混凝土]
  definition: A light cellular material cured under steam pressure and made into blocks and wall panels.
  definitionZh: 經高壓蒸汽養護的輕質多孔材料，製成砌塊及牆板。
  related: [lightweight-concrete, steam-curing]
- en: fresh concrete
  zh: 新拌混凝土
  synonyms: [wet concrete]
  site: [濕石屎]
  mainland: [混凝土拌合物]
  definition: Concrete that has been mixed but has not yet set.
  definitionZh: 已拌和而尚未凝結的混凝土。
  related: [workability, concreting]
- en: workability
  zh: 和易性
  synonyms: [consistence]
  zhSynonyms: [工作性, 可加工性]
  definition: How easily fresh concrete can be placed and compacted without separating.
  definitionZh: 新拌混凝土在不離析下易於澆築及壓實的程度。
  related: [slump, plasticiser]
- en: slump
  zh: 坍落度
  zhSynonyms: [塌落度, 坍度]
  definition: The distance a cone of fresh concrete sinks when its mould is lifted, a measure of workability.
  definitionZh: 提起錐形模後新拌混凝土下塌的高度，用以量度和易性。
  related: [slump-test, workability]
- en: hydration
  zh: 水化作用
  zhSynonyms: [水化反應]
  definition: The chemical reaction between cement and water that hardens concrete.
  definitionZh: 水泥與水之間令混凝土硬化的化學反應。
  related: [heat-of-hydration, curing]
- en: heat of hydration
  zh: 水化熱
  definition: The heat given off as cement reacts, which builds up in thick pours.
  definitionZh: 水泥反應時釋出的熱，會在厚大的澆築體內積聚。
  related: [early-thermal-cracking, mass-concrete]
- en: setting time
  zh: 凝結時間
  synonyms: [initial set, stiffening time]
  zhSynonyms: [初凝時間, 終凝時間]
  definition: The time from mixing until cement paste or concrete stiffens to a defined degree.
  definitionZh: 由拌和至水泥漿或混凝土變硬至指定程度所需的時間。
  related: [retarder, cold-joint]
- en: curing
  zh: 養護
  synonyms: [concrete curing]
  zhSynonyms: [混凝土養護]
  site: [淋水]
  definition: Keeping young concrete moist and at a suitable temperature so that it gains strength.
  definitionZh: 使新澆混凝土保持濕潤及適當溫度，讓強度增長。
  related: [curing-compound, hydration]
- en: concrete compaction
  zh: 混凝土震搗
  synonyms: [concrete vibration]
  zhSynonyms: [震實, 搗實]
  site: [震石屎]
  mainland: [振捣]
  definition: Vibrating fresh concrete to expel trapped air and work it round the bars.
  definitionZh: 震動新拌混凝土以排出空氣，使其緊密包裹鋼筋。
  related: [poker-vibrator, honeycombing, concreting]
- en: curing compound
  zh: 養護劑
  synonyms: [curing membrane]
  definition: A liquid sprayed on new concrete to form a film that holds in moisture.
  definitionZh: 噴於新澆混凝土表面、形成保濕薄膜的液體。
  related: [curing, plastic-shrinkage-cracking]
- en: steam curing
  zh: 蒸汽養護
  zhSynonyms: [蒸氣養護]
  definition: Warming precast units with steam so that they can leave their moulds sooner.
  definitionZh: 以蒸汽加溫預製件，使其可提早脫模。
  related: [curing, precast-concrete]
- en: bleeding
  zh: 泌水
  definition: Water rising to the surface of fresh concrete as the solids settle.
  definitionZh: 固體顆粒下沉時水分上升至新拌混凝土表面。
  related: [laitance, segregation]
- en: segregation
  zh: 離析
  zhSynonyms: [骨料分離]
  definition: Separation of the stones from the mortar in fresh concrete.
  definitionZh: 新拌混凝土中石粒與砂漿分離。
  related: [honeycombing, bleeding]
- en: honeycombing
  zh: 蜂窩
  synonyms: [honeycomb]
  zhSynonyms: [蜂巢, 蜂窩狀混凝土]
  site: [黃蜂竇, 黃蜂窩]
  mainland: [蜂窝麻面]
  definition: Stony voids in hardened concrete left by poor compaction or leaking formwork.
  definitionZh: 因震搗不足或模板漏漿而在混凝土留下的露石空洞。
  related: [segregation, concrete-repair]
- en: laitance
  zh: 浮漿
  zhSynonyms: [水泥浮漿]
  definition: A weak milky layer on top of concrete, removed before the next pour or a coating.
  definitionZh: 混凝土表面軟弱的漿皮，須在再澆築或塗裝前清除。
  related: [bleeding, construction-joint]
- en: cold joint
  zh: 冷縫
  zhSynonyms: [冷接縫]
  definition: An unplanned weak plane where concrete set before the next layer was placed.
  definitionZh: 下一層澆築前混凝土已凝結而形成的非預期弱面。
  related: [construction-joint, setting-time]
- en: blowhole
  zh: 氣孔
  synonyms: [bughole]
  mainland: [气泡, 麻面]
  definition: A small surface pit left by air trapped against the formwork.
  definitionZh: 空氣困於模板面而留下的表面小孔。
  related: [honeycombing, concreting]
- en: shrinkage
  zh: 收縮
  synonyms: [drying shrinkage]
  zhSynonyms: [乾縮]
  definition: The reduction in volume of concrete or timber as it dries.
  definitionZh: 混凝土或木材變乾時體積縮小。
  related: [creep, contraction-joint]
- en: plastic shrinkage cracking
  zh: 塑性收縮裂縫
  definition: Cracks that form before concrete hardens because its surface dries too fast.
  definitionZh: 混凝土硬化前因表面過快失水而出現的裂縫。
  related: [curing, shrinkage]
- en: early thermal cracking
  zh: 早期溫度裂縫
  synonyms: [thermal cracking]
  zhSynonyms: [溫差裂縫]
  definition: Cracks formed as restrained young concrete cools from its peak temperature.
  definitionZh: 受約束的新澆混凝土由最高溫度冷卻時出現的裂縫。
  related: [heat-of-hydration, thermocouple]
- en: creep
  zh: 蠕變
  zhSynonyms: [潛變]
  mainland: [徐变]
  definition: The slow continuing deformation of a material under sustained load.
  definitionZh: 材料在持續荷載下緩慢而不斷的變形。
  related: [shrinkage, deflection]
- en: carbonation
  zh: 碳化
  zhSynonyms: [碳化作用]
  definition: The reaction of carbon dioxide with concrete, which removes the alkalinity that protects the bars.
  definitionZh: 二氧化碳與混凝土反應，令保護鋼筋的鹼性消失。
  related: [carbonation-test, corrosion, spalling]
- en: chloride attack
  zh: 氯化物侵蝕
  synonyms: [chloride ingress]
  mainland: [氯离子侵蚀]
  definition: Rusting of reinforcement caused by salts from the sea or from leaking flushing water.
  definitionZh: 海水或滲漏沖廁鹹水中的鹽分引致鋼筋銹蝕。
  related: [chloride-content-test, corrosion]
- en: sulphate attack
  zh: 硫酸鹽侵蝕
  synonyms: [sulfate attack]
  definition: Swelling and softening of concrete caused by sulphates in soil or water.
  definitionZh: 泥土或水中的硫酸鹽令混凝土膨脹及軟化。
  related: [sulphate-resisting-cement, durability]
- en: alkali-aggregate reaction
  zh: 鹼骨料反應
  abbreviations: [AAR, ASR]
  synonyms: [alkali-silica reaction]
  zhSynonyms: [鹼硅反應, 鹼性集料反應]
  definition: A reaction between alkalis in cement and certain aggregates that forms a swelling gel and cracks concrete.
  definitionZh: 水泥中的鹼與某些骨料反應，產生膨脹凝膠而令混凝土開裂。
  related: [petrographic-examination, pulverised-fuel-ash]
- en: delamination
  zh: 分層剝離
  zhSynonyms: [脫層, 層離]
  definition: Separation of a material into layers, as when concrete cover parts from rusting bars.
  definitionZh: 材料分層脫開，例如混凝土保護層與銹蝕的鋼筋分離。
  related: [spalling, infrared-thermography]
- en: mortar
  zh: 砂漿
  synonyms: [cement mortar, cement sand mortar]
  zhSynonyms: [水泥砂漿, 沙漿, 灰漿]
  site: [英泥沙, 英泥砂]
  definition: A mix of cement or lime, sand and water for laying bricks, bedding and rendering.
  definitionZh: 以水泥或石灰、砂及水拌成的材料，用於砌磚、坐底及批盪。
  related: [cement, sand, grout]
- en: grout
  zh: 灌漿料
  synonyms: [cement grout, cement slurry]
  zhSynonyms: [水泥漿, 薄漿]
  site: [英泥漿, 英泥油]
  definition: A fluid cement or resin mix that fills gaps, ducts or drilled holes and then hardens.
  definitionZh: 用以填滿縫隙、管道或鑽孔後硬化的流動水泥或樹脂漿。
  related: [grouting, non-shrink-grout]
- en: non-shrink grout
  zh: 不收縮灌漿料
  zhSynonyms: [無收縮灌漿, 不收縮水泥漿]
  definition: Grout formulated to keep its volume, used under base plates and bearings.
  definitionZh: 體積不會縮小的灌漿料，用於底板及支座之下。
  related: [grout, base-plate]
- en: repair mortar
  zh: 修補砂漿
  synonyms: [polymer-modified mortar]
  zhSynonyms: [修葺砂漿]
  mainland: [聚合物砂浆]
  definition: A prepacked, usually polymer-modified mortar for patching concrete.
  definitionZh: 用以修補混凝土的預先包裝砂漿，通常經聚合物改良。
  related: [concrete-repair, pull-off-test]
- en: lime
  zh: 石灰
  synonyms: [hydrated lime]
  zhSynonyms: [熟石灰]
  site: [白灰]
  definition: A binder made by burning limestone, used in plaster, mortar and conservation work.
  definitionZh: 煅燒石灰石而成的膠結料，用於批盪、砂漿及古蹟修復。
  related: [mortar, gypsum]
- en: gypsum
  zh: 石膏
  definition: Calcium sulphate, used in plaster and boards and to regulate the setting of cement.
  definitionZh: 即硫酸鈣，用於批盪、板材及調節水泥凝結。
  related: [clinker, lime]
- en: epoxy resin
  zh: 環氧樹脂
  synonyms: [epoxy]
  definition: A two-part resin that cures to a strong adhesive, used for crack injection, anchors and coatings.
  definitionZh: 兩種成分混合後固化成強力黏合物的樹脂，用於裂縫灌注、錨固及塗層。
  related: [chemical-anchor, concrete-repair]
- en: steel
  zh: 鋼
  zhSynonyms: [鋼材, 鋼鐵]
  definition: An alloy of iron with a little carbon, strong in both tension and compression.
  definitionZh: 含少量碳的鐵合金，抗拉及抗壓強度俱高。
  related: [structural-steel, mild-steel, steel-grade]
- en: mild steel
  zh: 軟鋼
  abbreviations: [MS]
  synonyms: [low-carbon steel]
  zhSynonyms: [低碳鋼]
  definition: Low-carbon steel that is easy to bend and weld.
  definitionZh: 容易屈曲及焊接的低碳鋼材。
  related: [plain-round-bar, galvanising]
- en: high-yield steel bar
  zh: 高拉力鋼筋
  synonyms: [high tensile bar, ribbed bar, deformed bar, T-bar, Y-bar]
  zhSynonyms: [高屈服強度鋼筋, 帶肋鋼筋, 螺紋鋼筋]
  site: [竹節鋼, 竹節鐵]
  mainland: [螺纹钢]
  definition: Ribbed reinforcement of high yield strength, normally grade 500 in Hong Kong.
  definitionZh: 屈服強度高的帶肋鋼筋，香港一般採用500級。
  related: [reinforcement, construction-standard-cs2]
- en: plain round bar
  zh: 光面圓鋼筋
  synonyms: [mild steel bar, R-bar]
  zhSynonyms: [軟鋼筋]
  site: [圓鐵, 光身鐵]
  mainland: [光圆钢筋, 圆钢]
  definition: A smooth mild steel reinforcing bar, used for links and dowels.
  definitionZh: 表面光滑的軟鋼鋼筋，用作箍筋及傳力桿。
  related: [mild-steel, high-yield-steel-bar]
- en: epoxy-coated reinforcement
  zh: 環氧樹脂塗層鋼筋
  synonyms: [epoxy-coated rebar]
  mainland: [环氧涂层钢筋]
  definition: Bars with a factory-bonded epoxy film that protects them from chlorides.
  definitionZh: 在工廠塗上環氧樹脂層以抵禦氯化物的鋼筋。
  related: [reinforcement, chloride-attack]
- en: high-strength steel
  zh: 高強度鋼
  synonyms: [S690, S960]
  zhSynonyms: [高強鋼]
  definition: Structural steel with a yield strength well above ordinary grades, allowing lighter members.
  definitionZh: 屈服強度遠高於普通等級的結構鋼，可減輕構件重量。
  related: [steel-grade, yield-strength]
- en: stainless steel
  zh: 不銹鋼
  abbreviations: [SS, S/S]
  zhSynonyms: [不鏽鋼]
  site: [白鋼]
  definition: Steel alloyed with chromium to resist rust; grade 316 suits coastal exposure better than 304.
  definitionZh: 加入鉻以抗銹的鋼材，316級較304級更適合沿海環境。
  related: [corrosion, bimetallic-corrosion]
- en: weathering steel
  zh: 耐候鋼
  synonyms: [Corten steel]
  definition: Steel that forms a stable protective rust layer and can be left unpainted.
  definitionZh: 會形成穩定保護銹層而毋須髹漆的鋼材。
  related: [corrosion, steel]
- en: cast iron
  zh: 鑄鐵
  abbreviations: [CI]
  site: [生鐵]
  definition: A hard but brittle high-carbon iron cast in moulds, used for drain pipes and covers.
  definitionZh: 以模鑄造、硬而脆的高碳鐵，用作渠管及渠蓋。
  related: [ductile-iron, steel]
- en: wrought iron
  zh: 熟鐵
  zhSynonyms: [鍛鐵]
  definition: Malleable iron with very little carbon, found in historic gates, railings and roof ties.
  definitionZh: 含碳量極低、可鍛打成形的鐵，見於歷史建築的閘門、欄杆及屋頂拉桿。
  related: [cast-iron, mild-steel]
- en: ductile iron
  zh: 球墨鑄鐵
  abbreviations: [DI]
  synonyms: [spheroidal graphite iron]
  zhSynonyms: [延性鐵]
  definition: Cast iron whose graphite is in nodules, making it tough enough for water mains and road covers.
  definitionZh: 石墨呈球狀的鑄鐵，韌性高，可用作水管及路面井蓋。
  related: [cast-iron, ductility]
- en: aluminium
  zh: 鋁
  synonyms: [aluminum, aluminium alloy]
  zhSynonyms: [鋁合金]
  definition: A light, corrosion-resistant metal extruded or rolled for windows, curtain walls and cladding.
  definitionZh: 質輕耐蝕的金屬，經擠壓或軋製後用於窗、幕牆及覆蓋層。
  related: [bimetallic-corrosion, stainless-steel]
- en: copper
  zh: 銅
  zhSynonyms: [紅銅]
  mainland: [紫铜]
  definition: A ductile, highly conductive metal used for cables and water pipes.
  definitionZh: 延展性及導電性俱佳的金屬，用於電纜及水管。
  related: [brass, bimetallic-corrosion]
- en: brass
  zh: 黃銅
  definition: An alloy of copper and zinc used for taps, valves and ironmongery.
  definitionZh: 銅鋅合金，用於水龍頭、閥門及五金配件。
  related: [copper, corrosion]
- en: steel plate
  zh: 鋼板
  site: [鐵板]
  definition: Flat rolled steel used for connections, built-up members and covers.
  definitionZh: 軋製成平板的鋼材，用於連接件、組合構件及蓋板。
  related: [plate-girder, chequer-plate]
- en: steel grade
  zh: 鋼材等級
  synonyms: [S275, S355]
  mainland: [钢材牌号]
  definition: The designation of a steel by yield strength and toughness, such as S355.
  definitionZh: 按屈服強度及韌性劃分的鋼材代號，例如S355。
  related: [yield-strength, mill-certificate]
- en: galvanising
  zh: 鍍鋅
  abbreviations: [HDG]
  synonyms: [hot-dip galvanising, galvanizing]
  zhSynonyms: [熱浸鍍鋅]
  site: [鉛水, 浸鉛水]
  mainland: [热镀锌]
  definition: Coating steel with zinc, usually by dipping it in the molten metal, to prevent rust.
  definitionZh: 在鋼材表面鍍上鋅層以防銹，通常是浸入熔融鋅液。
  related: [corrosion, zinc-rich-primer]
- en: zinc-rich primer
  zh: 富鋅底漆
  synonyms: [zinc-rich paint, cold galvanising]
  site: [鉛水油]
  definition: A primer loaded with zinc dust, used on bare steel and to repair galvanising.
  definitionZh: 含大量鋅粉的底漆，用於裸鋼及修補鍍鋅層。
  related: [galvanising, dry-film-thickness]
- en: blast cleaning
  zh: 噴砂清理
  synonyms: [sandblasting, grit blasting, shot blasting]
  zhSynonyms: [噴砂]
  site: [打砂]
  mainland: [喷砂除锈]
  definition: Cleaning and roughening a surface with abrasive thrown at high speed before coating.
  definitionZh: 塗裝前以高速磨料清潔及打粗表面。
  related: [zinc-rich-primer, corrosion]
- en: corrosion
  zh: 腐蝕
  synonyms: [rust, rusting]
  zhSynonyms: [銹蝕, 鏽蝕]
  site: [生銹, 生鏽]
  definition: The wasting of metal by reaction with moisture, oxygen and salts.
  definitionZh: 金屬與水分、氧及鹽分反應而損耗。
  related: [galvanising, spalling, cathodic-protection]
- en: bimetallic corrosion
  zh: 雙金屬腐蝕
  synonyms: [galvanic corrosion]
  mainland: [电偶腐蚀]
  definition: Accelerated corrosion where two different metals touch in damp conditions.
  definitionZh: 兩種不同金屬在潮濕環境接觸而加速腐蝕。
  related: [corrosion, neoprene]
- en: cathodic protection
  zh: 陰極保護
  synonyms: [sacrificial anode protection]
  definition: Stopping steel from corroding with an applied current or a sacrificial metal.
  definitionZh: 利用外加電流或犧牲陽極防止鋼材腐蝕。
  related: [corrosion, chloride-attack]
- en: carbon equivalent value
  zh: 碳當量
  abbreviations: [CEV]
  definition: A figure calculated from a steel's chemistry that indicates how readily it can be welded.
  definitionZh: 按鋼材化學成分計算、反映其可焊性的數值。
  related: [mill-certificate, welding]
- en: heat number
  zh: 爐號
  synonyms: [cast number]
  mainland: [炉批号]
  definition: The code identifying the furnace batch from which a steel product was made.
  definitionZh: 識別鋼材來自哪一爐鋼水的編號。
  related: [mill-certificate, traceability]
- en: mill certificate
  zh: 出廠證明書
  abbreviations: [MTC]
  synonyms: [mill cert, mill test certificate]
  zhSynonyms: [鋼廠證明書]
  site: [出世紙]
  mainland: [质量证明书, 材质单]
  definition: The maker's document giving the chemistry and test results of a batch of steel.
  definitionZh: 生產商列明某批鋼材化學成分及測試結果的文件。
  related: [heat-number, steel-grade]
- en: timber
  zh: 木材
  synonyms: [wood, lumber]
  zhSynonyms: [木料]
  definition: Wood sawn or processed for use in building.
  definitionZh: 經鋸切或加工作建築用途的木。
  related: [hardwood, softwood, plywood]
- en: hardwood
  zh: 硬木
  definition: Timber from broad-leaved trees, such as teak and oak, used for doors, floors and handrails.
  definitionZh: 取自柚木、橡木等闊葉樹的木材，用於門、地板及扶手。
  related: [softwood, timber]
- en: softwood
  zh: 軟木
  mainland: [针叶材]
  definition: Timber from conifers, such as pine and fir, used for framing and formwork.
  definitionZh: 取自松、杉等針葉樹的木材，用於骨架及模板。
  related: [hardwood, timber]
- en: plywood
  zh: 夾板
  synonyms: [ply]
  zhSynonyms: [膠合板]
  mainland: [多层板]
  definition: A board of thin wood veneers glued with their grain crossing.
  definitionZh: 把薄木片按紋理交錯黏合而成的板材。
  related: [timber, delamination]
- en: glued laminated timber
  zh: 膠合木
  synonyms: [glulam]
  zhSynonyms: [集成材]
  definition: Structural timber made by gluing boards in layers with their grain parallel.
  definitionZh: 把多層木板順紋黏合而成的結構木材。
  related: [timber, plywood]
- en: wood preservative
  zh: 木材防腐劑
  synonyms: [timber preservative]
  definition: A chemical applied to timber against rot and termites.
  definitionZh: 施於木材以防腐朽及白蟻的化學品。
  related: [timber, moisture-content]
- en: bitumen
  zh: 瀝青
  synonyms: [asphalt binder]
  site: [蠟青, 臘青]
  definition: A black, sticky petroleum product that binds road surfacing and is used in waterproofing.
  definitionZh: 黑色黏稠的石油產品，用作路面黏結料及防水材料。
  related: [bitumen-penetration-test, softening-point]
- en: polyvinyl chloride
  zh: 聚氯乙烯
  abbreviations: [PVC, uPVC]
  synonyms: [unplasticised PVC]
  zhSynonyms: [硬聚氯乙烯]
  definition: A plastic used rigid for pipes and conduits and flexible for cable sheaths and flooring.
  definitionZh: 一種塑膠，硬質的用作喉管及線管，軟質的用作電纜護套及地板。
  related: [high-density-polyethylene, waterstop]
- en: high-density polyethylene
  zh: 高密度聚乙烯
  abbreviations: [HDPE]
  definition: A tough, chemical-resistant plastic that can be heat-welded, used for pipes and liners.
  definitionZh: 堅韌、耐化學品且可熱熔接合的塑膠，用作喉管及襯墊。
  related: [polyvinyl-chloride, geogrid]
- en: polythene sheet
  zh: 聚乙烯薄膜
  synonyms: [polythene sheeting, polyethylene sheet]
  site: [膠紙]
  mainland: [塑料薄膜]
  definition: Thin plastic sheeting laid under slabs or over new concrete to stop the loss or passage of moisture.
  definitionZh: 鋪於地台板下或覆蓋新澆混凝土的薄塑膠膜，用以防止水分流失或滲透。
  related: [curing, ground-slab]
- en: polycarbonate
  zh: 聚碳酸酯
  abbreviations: [PC]
  synonyms: [polycarbonate sheet]
  mainland: [阳光板, 耐力板]
  definition: A clear, impact-resistant plastic used for canopies and noise barriers.
  definitionZh: 透明而耐撞擊的塑膠，用於簷篷及隔音屏障。
  related: [glass-reinforced-plastic, toughness]
- en: acrylic
  zh: 亞加力膠
  abbreviations: [PMMA]
  synonyms: [acrylic sheet, Perspex]
  zhSynonyms: [有機玻璃, 亞加力膠板]
  site: [亞加力]
  mainland: [亚克力, 亚克力板]
  definition: A clear rigid plastic, lighter than glass, used for signs, screens and noise barrier panels.
  definitionZh: 比玻璃輕的透明硬塑膠，用於招牌、屏板及隔音屏障面板。
  related: [polycarbonate, noise-barrier]
- en: polyurethane
  zh: 聚氨酯
  abbreviations: [PU]
  zhSynonyms: [聚氨基甲酸酯]
  definition: A polymer used in coatings, sealants, insulating foam and leak-sealing injection.
  definitionZh: 用於塗料、密封膠、隔熱泡沫及止漏灌注的聚合物。
  related: [epoxy-resin, expanded-polystyrene]
- en: expanded polystyrene
  zh: 發泡聚苯乙烯
  abbreviations: [EPS]
  synonyms: [polystyrene foam]
  site: [發泡膠]
  mainland: [聚苯板]
  definition: A very light rigid foam used for insulation, void formers and lightweight fill.
  definitionZh: 極輕的硬質泡沫塑料，用作隔熱、預留空位及輕質填料。
  related: [polyurethane, density]
- en: neoprene
  zh: 氯丁橡膠
  synonyms: [chloroprene rubber]
  definition: A weather-resistant synthetic rubber used for pads, gaskets and bearings.
  definitionZh: 耐候的合成橡膠，用作墊片、密封墊及支座。
  related: [bimetallic-corrosion, movement-joint]
- en: joint filler
  zh: 填縫料
  synonyms: [compressible filler, filler board]
  zhSynonyms: [填縫板]
  definition: A compressible board or foam that forms and fills the gap of a movement joint behind the sealant.
  definitionZh: 在密封膠之後填塞伸縮縫空隙的可壓縮板材或泡沫物料。
  related: [movement-joint, sealant]
- en: glass reinforced plastic
  zh: 玻璃纖維強化塑膠
  abbreviations: [GRP, GFRP, FRP]
  synonyms: [fibreglass]
  zhSynonyms: [玻璃纖維]
  mainland: [玻璃钢]
  definition: Resin reinforced with glass fibres, light and rustproof, used for tanks, gratings and panels.
  definitionZh: 以玻璃纖維增強的樹脂，質輕不銹，用於水箱、格柵及板材。
  related: [carbon-fibre-reinforced-polymer, epoxy-resin]
- en: carbon fibre reinforced polymer
  zh: 碳纖維增強聚合物
  abbreviations: [CFRP]
  synonyms: [carbon fibre]
  zhSynonyms: [碳纖維]
  mainland: [碳纤维布]
  definition: Very strong carbon sheets or strips in resin, bonded to members to strengthen them.
  definitionZh: 以樹脂結合的高強度碳纖維布或板條，黏貼於構件上作加固。
  related: [structural-strengthening, epoxy-resin]
- en: compressive strength
  zh: 抗壓強度
  synonyms: [crushing strength, cube strength]
  definition: The greatest compressive stress that a material bears before crushing.
  definitionZh: 材料在壓碎前可承受的最大壓應力。
  related: [cube-test, concrete-grade]
- en: cylinder strength
  zh: 圓柱體強度
  mainland: [圆柱体抗压强度]
  definition: Concrete strength measured on a cylinder twice as tall as it is wide, about four-fifths of the cube strength for normal grades.
  definitionZh: 以高度為直徑兩倍的圓柱體測得的混凝土強度，普通等級約為立方體強度的八成。
  related: [compressive-strength, cube-test]
- en: tensile strength
  zh: 抗拉強度
  abbreviations: [UTS]
  synonyms: [ultimate tensile strength]
  zhSynonyms: [拉伸強度]
  definition: The greatest pulling stress that a material bears before breaking.
  definitionZh: 材料在斷裂前可承受的最大拉應力。
  related: [tensile-test, yield-strength]
- en: flexural strength
  zh: 抗彎強度
  synonyms: [modulus of rupture, bending strength]
  mainland: [抗折强度]
  definition: The surface stress at which a specimen breaks in bending.
  definitionZh: 試件受彎斷裂時的表面應力。
  related: [tensile-strength, bending-moment]
- en: characteristic strength
  zh: 特徵強度
  mainland: [强度标准值]
  definition: The strength below which only a small stated share of results, normally 5 per cent, is expected to fall.
  definitionZh: 預期只有少數測試結果（一般為百分之五）會低於此數的強度值。
  related: [concrete-grade, partial-safety-factor]
- en: yield strength
  zh: 屈服強度
  synonyms: [yield stress, yield point]
  zhSynonyms: [屈服應力]
  definition: The stress at which steel begins to deform permanently.
  definitionZh: 鋼材開始永久變形時的應力。
  related: [proof-stress, tensile-test]
- en: proof stress
  zh: 驗證應力
  synonyms: [0.2% proof stress]
  mainland: [规定塑性延伸强度, 条件屈服强度]
  definition: The stress that leaves a set small permanent strain, used for metals with no clear yield point.
  definitionZh: 產生指定微量永久應變的應力，用於沒有明顯屈服點的金屬。
  related: [yield-strength, stainless-steel]
- en: elongation
  zh: 伸長率
  zhSynonyms: [延伸率]
  definition: The percentage by which a specimen stretches in a tensile test, showing its ductility.
  definitionZh: 試件在拉伸測試中伸長的百分比，反映其延性。
  related: [ductility, tensile-test]
- en: modulus of elasticity
  zh: 彈性模量
  synonyms: [Young's modulus, elastic modulus, E-value]
  zhSynonyms: [彈性模數, 楊氏模量]
  definition: Stress divided by strain in the elastic range, a measure of a material's stiffness.
  definitionZh: 彈性範圍內應力與應變之比，反映材料的剛度。
  related: [stress, strain]
- en: Poisson's ratio
  zh: 泊松比
  definition: The ratio of sideways strain to lengthwise strain in a loaded material.
  definitionZh: 材料受力時橫向應變與縱向應變之比。
  related: [modulus-of-elasticity, strain]
- en: hardness
  zh: 硬度
  definition: The resistance of a surface to indentation or scratching.
  definitionZh: 表面抵抗壓痕或刮花的能力。
  related: [toughness, rebound-hammer-test]
- en: toughness
  zh: 韌性
  synonyms: [notch toughness]
  definition: The ability of a material to absorb energy without brittle fracture.
  definitionZh: 材料吸收能量而不脆斷的能力。
  related: [charpy-impact-test, ductility]
- en: density
  zh: 密度
  synonyms: [bulk density]
  definition: Mass per unit volume; that of normal concrete is about 2,400 kg per cubic metre.
  definitionZh: 每單位體積的質量，普通混凝土約為每立方米2,400公斤。
  related: [self-weight, porosity]
- en: dry density
  zh: 乾密度
  definition: The mass of the solids alone in a unit volume of soil, used to judge compaction.
  definitionZh: 每單位體積泥土中固體顆粒的質量，用以判斷壓實程度。
  related: [maximum-dry-density, relative-compaction]
- en: specific gravity
  zh: 比重
  abbreviations: [SG]
  zhSynonyms: [相對密度]
  definition: The density of a material divided by that of water.
  definitionZh: 材料密度與水密度之比。
  related: [density, aggregate]
- en: porosity
  zh: 孔隙率
  definition: The share of a material's volume taken up by pores.
  definitionZh: 孔隙佔材料總體積的比例。
  related: [water-absorption, permeability]
- en: water absorption
  zh: 吸水率
  definition: The water a dry material takes up on soaking, as a percentage of its dry mass.
  definitionZh: 乾燥材料浸水後所吸水分佔其乾質量的百分比。
  related: [porosity, initial-surface-absorption-test]
- en: coefficient of thermal expansion
  zh: 熱膨脹系數
  synonyms: [thermal expansion]
  mainland: [线膨胀系数]
  definition: The strain produced in a material by one degree of temperature change.
  definitionZh: 溫度每改變一度在材料中產生的應變。
  related: [expansion-joint, early-thermal-cracking]
- en: moisture content
  zh: 含水量
  synonyms: [water content]
  zhSynonyms: [含水率]
  definition: The mass of water in soil, aggregate or timber as a percentage of its dry mass.
  definitionZh: 泥土、骨料或木材中水分質量佔乾質量的百分比。
  related: [optimum-moisture-content, moisture-meter]
- en: test cube
  zh: 混凝土立方體試塊
  synonyms: [concrete cube, cube]
  zhSynonyms: [混凝土試塊, 立方體試件]
  site: [石屎磚, 磚仔, 石屎磚仔]
  mainland: [试块]
  definition: A 100 mm or 150 mm cube cast from a sample of fresh concrete for strength testing.
  definitionZh: 以新拌混凝土樣本製成、供強度測試的100或150毫米立方體。
  related: [cube-test, cube-mould, curing-tank]
- en: cube test
  zh: 立方體抗壓測試
  synonyms: [cube crushing test, concrete cube test]
  zhSynonyms: [混凝土立方體測試, 混凝土磚測試]
  site: [壓磚]
  mainland: [试块抗压试验, 抗压强度试验]
  definition: Crushing cured cubes, normally at 28 days, to check that concrete meets its grade.
  definitionZh: 通常在28天把經養護的試塊壓碎，以檢驗混凝土是否達到所屬等級。
  related: [test-cube, compressive-strength]
- en: cube mould
  zh: 立方體模
  zhSynonyms: [試塊模]
  site: [磚模]
  mainland: [试模]
  definition: An accurate metal mould in which test cubes are cast.
  definitionZh: 用以澆製立方體試塊的精確金屬模具。
  related: [test-cube, sampling]
- en: curing tank
  zh: 養護池
  zhSynonyms: [養護缸, 養護水箱]
  definition: A temperature-controlled water tank in which cubes are kept until tested.
  definitionZh: 存放試塊直至測試的恆溫水池。
  related: [test-cube, curing]
- en: slump test
  zh: 坍落度測試
  zhSynonyms: [塌落度測試, 坍度測試]
  mainland: [坍落度试验]
  definition: The site test of workability in which a cone of fresh concrete is released and its drop measured.
  definitionZh: 在地盤提起錐形模並量度混凝土下塌高度的和易性測試。
  related: [slump, slump-cone]
- en: slump cone
  zh: 坍落度筒
  zhSynonyms: [坍度錐]
  definition: The 300 mm high open-ended conical mould used in the slump test.
  definitionZh: 坍落度測試所用、高300毫米的兩端開口錐形模。
  related: [slump-test, slump]
- en: flow table test
  zh: 流動台測試
  synonyms: [flow test]
  zhSynonyms: [流度測試]
  definition: A test that jolts very workable concrete on a hinged table and measures its spread.
  definitionZh: 在鉸接平台上震動高和易性混凝土並量度其擴散直徑的測試。
  related: [workability, slump-flow-test]
- en: slump flow test
  zh: 坍落擴展度測試
  zhSynonyms: [坍流度測試]
  definition: A test that measures how far self-compacting concrete spreads from a lifted cone.
  definitionZh: 量度自密實混凝土在提起錐形模後擴散直徑的測試。
  related: [self-compacting-concrete, flow-table-test]
- en: compacting factor test
  zh: 壓實系數測試
  synonyms: [compaction factor test]
  definition: A workability test comparing the weight of concrete dropped into a cylinder with its fully compacted weight.
  definitionZh: 比較自由落入圓筒的混凝土與完全壓實時重量的和易性測試。
  related: [workability, slump-test]
- en: concrete core
  zh: 混凝土芯
  synonyms: [core sample]
  zhSynonyms: [混凝土芯樣]
  site: [石屎芯]
  definition: A cylinder drilled from hardened concrete for examination or testing.
  definitionZh: 從已硬化混凝土鑽取、供檢驗或測試的圓柱體。
  related: [core-test, carbonation-test]
- en: core test
  zh: 鑽芯測試
  synonyms: [coring test, concrete coring]
  zhSynonyms: [取芯測試]
  site: [抽芯]
  mainland: [钻芯法]
  definition: Drilling out and crushing cores to find the strength of the concrete in a structure.
  definitionZh: 鑽取並壓碎芯樣，以測定結構內混凝土的強度。
  related: [concrete-core, cube-test]
- en: rebound hammer test
  zh: 回彈錘測試
  synonyms: [Schmidt hammer test, rebound hammer]
  zhSynonyms: [反彈錘測試]
  mainland: [回弹法]
  definition: Estimating the surface hardness and uniformity of concrete from the rebound of a sprung mass.
  definitionZh: 根據彈簧錘的回彈值估計混凝土表面硬度及均勻程度。
  related: [non-destructive-testing, core-test]
- en: ultrasonic pulse velocity test
  zh: 超聲波脈衝速度測試
  abbreviations: [UPV]
  definition: Timing sound pulses through concrete to judge its uniformity and find voids or cracks.
  definitionZh: 量度聲波穿過混凝土的時間，以判斷均勻程度及找出空洞或裂縫。
  related: [non-destructive-testing, sonic-logging]
- en: covermeter survey
  zh: 保護層厚度測量
  synonyms: [covermeter, rebar scanning, rebar locator]
  zhSynonyms: [鋼筋探測]
  mainland: [钢筋扫描]
  definition: Locating bars and measuring their cover with an electromagnetic meter.
  definitionZh: 以電磁儀器找出鋼筋位置並量度保護層厚度。
  related: [concrete-cover, non-destructive-testing]
- en: half-cell potential test
  zh: 半電池電位測試
  synonyms: [half-cell potential survey]
  definition: Mapping electrical potential over concrete to show where the bars are likely to be rusting.
  definitionZh: 量度混凝土表面的電位分布，以顯示鋼筋可能正在銹蝕的位置。
  related: [corrosion, chloride-content-test]
- en: carbonation test
  zh: 碳化測試
  synonyms: [phenolphthalein test]
  zhSynonyms: [碳化深度測試]
  definition: Spraying indicator on freshly broken concrete; the zone that does not turn pink has carbonated.
  definitionZh: 在新鑿開的混凝土噴上指示劑，沒有變成粉紅色的部分即已碳化。
  related: [carbonation, concrete-cover]
- en: chloride content test
  zh: 氯化物含量測試
  mainland: [氯离子含量检测]
  definition: Chemical analysis of drilled concrete dust to measure its salt content.
  definitionZh: 對混凝土鑽粉進行化學分析，以量度鹽分含量。
  related: [chloride-attack, half-cell-potential-test]
- en: rapid chloride penetration test
  zh: 快速氯離子滲透測試
  abbreviations: [RCPT]
  mainland: [电通量法]
  definition: A durability test measuring the electric charge passing through a concrete slice in salt solution.
  definitionZh: 量度鹽溶液中通過混凝土切片電量的耐久性測試。
  related: [chloride-attack, durability]
- en: initial surface absorption test
  zh: 初始表面吸水測試
  abbreviations: [ISAT]
  definition: A test of how fast water enters a dry concrete surface under a small head.
  definitionZh: 量度水在低水頭下滲入乾燥混凝土表面速度的測試。
  related: [water-absorption, durability]
- en: infrared thermography
  zh: 紅外線熱成像
  synonyms: [thermal imaging, infrared scan]
  zhSynonyms: [紅外線測試, 紅外線掃描]
  mainland: [红外热像检测]
  definition: Using a thermal camera to find debonded finishes or damp from surface temperature differences.
  definitionZh: 以熱像儀根據表面溫差找出鬆脫飾面或潮濕位置。
  related: [delamination, non-destructive-testing]
- en: pull-off test
  zh: 拉脫測試
  synonyms: [adhesion test, bond test]
  zhSynonyms: [黏結力測試]
  mainland: [粘结强度拉拔试验]
  definition: Pulling a disc glued to a tile, render, repair or coating to measure its bond.
  definitionZh: 拉起黏於瓷磚、批盪、修補層或塗層上的金屬塊，以量度黏結強度。
  related: [repair-mortar, pull-out-test]
- en: open-up inspection
  zh: 鑿開檢查
  synonyms: [opening up]
  zhSynonyms: [開鑿檢驗]
  definition: Removing cover or finishes locally to see the concealed bars or construction.
  definitionZh: 局部鑿去保護層或飾面，以檢視隱蔽的鋼筋或構造。
  related: [structural-appraisal, covermeter-survey]
- en: petrographic examination
  zh: 岩相分析
  synonyms: [petrography]
  definition: Microscope study of rock or concrete to identify its minerals and causes of deterioration.
  definitionZh: 以顯微鏡檢驗岩石或混凝土，辨別礦物成分及劣化成因。
  related: [alkali-aggregate-reaction, concrete-core]
- en: maturity method
  zh: 成熟度法
  synonyms: [concrete maturity]
  definition: Estimating the early strength of concrete in place from its temperature history.
  definitionZh: 根據溫度變化紀錄估算現場混凝土的早期強度。
  related: [thermocouple, curing]
- en: temperature rise evaluation test
  zh: 溫升評估測試
  abbreviations: [TRET]
  definition: A trial on an insulated concrete block to find how hot a mix will become in a thick pour.
  definitionZh: 以隔熱混凝土試塊測定拌合料在厚大澆築體中的升溫幅度。
  related: [heat-of-hydration, trial-mix]
- en: tensile splitting test
  zh: 劈裂抗拉測試
  synonyms: [Brazilian test, splitting tensile test]
  definition: Loading a cylinder on its side until it splits, to find its tensile strength indirectly.
  definitionZh: 把圓柱體橫放加壓至劈開，間接測定抗拉強度。
  related: [tensile-strength, concrete-core]
- en: tensile test
  zh: 拉伸測試
  zhSynonyms: [拉力測試, 抗拉測試]
  site: [拉鐵]
  mainland: [拉伸试验]
  definition: Pulling a specimen until it breaks to measure yield strength, tensile strength and elongation.
  definitionZh: 把試件拉至斷裂，以量度屈服強度、抗拉強度及伸長率。
  related: [yield-strength, elongation]
- en: bend test
  zh: 彎曲測試
  zhSynonyms: [屈曲測試]
  mainland: [冷弯试验]
  definition: Bending a bar or weld specimen round a former to check that it does not crack.
  definitionZh: 把鋼筋或焊接試件繞彎芯屈曲，檢查有否開裂。
  related: [rebend-test, ductility]
- en: rebend test
  zh: 再彎曲測試
  mainland: [反向弯曲试验]
  definition: Bending a bar, ageing it with heat and bending it back to check for embrittlement.
  definitionZh: 把鋼筋屈曲、加熱時效後再反向屈回，檢查有否變脆。
  related: [bend-test, construction-standard-cs2]
- en: Charpy impact test
  zh: 夏比衝擊測試
  synonyms: [Charpy V-notch test, impact test]
  zhSynonyms: [衝擊測試]
  definition: Breaking a notched steel specimen with a pendulum to measure toughness at a set temperature.
  definitionZh: 以擺錘擊斷有缺口的鋼試件，量度其在指定溫度下的韌性。
  related: [toughness, steel-grade]
- en: permanent elongation test
  zh: 永久伸長測試
  synonyms: [slip test]
  mainland: [残余变形试验]
  definition: Loading and unloading a coupled bar to measure the slip remaining in the splice.
  definitionZh: 對以連接器接駁的鋼筋加載再卸載，量度接頭殘留的滑移。
  related: [coupler, tensile-test]
- en: non-destructive testing
  zh: 無損檢測
  abbreviations: [NDT]
  zhSynonyms: [非破壞性測試, 無損測試]
  mainland: [无损探伤]
  definition: Examining a material or weld without damaging it.
  definitionZh: 在不損壞材料或焊縫的情況下進行的檢驗。
  related: [ultrasonic-testing, magnetic-particle-inspection, destructive-testing]
- en: destructive testing
  zh: 破壞性測試
  mainland: [破坏性试验]
  definition: Testing that damages or breaks the specimen to measure its properties.
  definitionZh: 須損壞試件以量度其性能的測試。
  related: [non-destructive-testing, core-test]
- en: visual inspection
  zh: 目視檢查
  abbreviations: [VT]
  synonyms: [visual examination]
  zhSynonyms: [目測]
  mainland: [外观检查]
  definition: Examination by eye, with simple gauges, for visible defects.
  definitionZh: 以肉眼配合簡單量具查看可見缺陷。
  related: [weld-defect, non-destructive-testing]
- en: ultrasonic testing
  zh: 超聲波檢測
  abbreviations: [UT]
  synonyms: [ultrasonic examination]
  zhSynonyms: [超聲波測試]
  mainland: [超声波探伤]
  definition: Finding internal flaws in welds or plate from the echoes of high-frequency sound.
  definitionZh: 利用高頻聲波的回波找出焊縫或鋼板的內部缺陷。
  related: [butt-weld, radiographic-testing]
- en: magnetic particle inspection
  zh: 磁粉檢測
  abbreviations: [MPI, MT]
  synonyms: [magnetic particle testing]
  zhSynonyms: [磁粉測試]
  mainland: [磁粉探伤]
  definition: Magnetising steel and applying iron particles, which gather at surface cracks.
  definitionZh: 把鋼材磁化並施加磁粉，磁粉會聚集於表面裂紋處。
  related: [fillet-weld, dye-penetrant-test]
- en: dye penetrant test
  zh: 滲透檢測
  abbreviations: [DPT, DPI, PT]
  synonyms: [liquid penetrant test]
  zhSynonyms: [染色滲透測試]
  mainland: [着色探伤, 渗透探伤]
  definition: Revealing surface cracks with a dye that seeps in and is drawn out by a developer.
  definitionZh: 讓染液滲入表面裂紋，再以顯像劑吸出顯示。
  related: [magnetic-particle-inspection, weld-defect]
- en: radiographic testing
  zh: 射線檢測
  abbreviations: [RT]
  synonyms: [radiography, X-ray test]
  zhSynonyms: [X光檢測]
  mainland: [射线探伤]
  definition: Imaging the inside of a weld with X-rays or gamma rays.
  definitionZh: 以X射線或伽瑪射線拍攝焊縫內部。
  related: [ultrasonic-testing, slag-inclusion]
- en: welding procedure specification
  zh: 焊接工藝規程
  abbreviations: [WPS]
  synonyms: [welding procedure]
  zhSynonyms: [焊接程序規格]
  definition: An approved document fixing the process, consumables and settings for a type of weld.
  definitionZh: 訂明某類焊縫的焊接方法、焊材及參數的核准文件。
  related: [welding, welder-qualification-test]
- en: welder qualification test
  zh: 焊工資格測試
  abbreviations: [WQT]
  synonyms: [welder approval test]
  zhSynonyms: [焊工考核]
  definition: A test weld examined to prove that a welder can make sound welds of a given type.
  definitionZh: 透過檢驗試焊件，證明焊工能焊出合格的某類焊縫。
  related: [welding-procedure-specification, bend-test]
- en: weld defect
  zh: 焊接缺陷
  synonyms: [weld imperfection]
  zhSynonyms: [焊縫缺陷]
  definition: A flaw in a weld, such as a crack or porosity, beyond the permitted limit.
  definitionZh: 焊縫中超出容許限度的瑕疵，例如裂紋或氣孔。
  related: [undercut, lack-of-fusion, slag-inclusion]
- en: undercut
  zh: 咬邊
  definition: A groove melted into the parent metal along the edge of a weld and left unfilled.
  definitionZh: 沿焊縫邊緣熔蝕母材而未被填滿的凹槽。
  related: [weld-defect, visual-inspection]
- en: lack of fusion
  zh: 未熔合
  synonyms: [incomplete fusion]
  definition: A defect where weld metal has not melted into the parent metal or the previous run.
  definitionZh: 焊縫金屬沒有與母材或前一焊道熔合的缺陷。
  related: [weld-defect, ultrasonic-testing]
- en: slag inclusion
  zh: 夾渣
  definition: Flux residue trapped inside a weld.
  definitionZh: 困於焊縫內的熔渣。
  related: [weld-defect, radiographic-testing]
- en: heat-affected zone
  zh: 熱影響區
  abbreviations: [HAZ]
  definition: The parent metal beside a weld whose properties were changed by the heat without melting.
  definitionZh: 焊縫旁未熔化但性能因受熱而改變的母材。
  related: [welding, carbon-equivalent-value]
- en: dry film thickness
  zh: 乾膜厚度
  abbreviations: [DFT]
  synonyms: [coating thickness]
  zhSynonyms: [塗層厚度]
  definition: The thickness of a coating after it has cured, measured in microns.
  definitionZh: 塗層固化後的厚度，以微米量度。
  related: [zinc-rich-primer, galvanising]
- en: salt spray test
  zh: 鹽霧測試
  mainland: [盐雾试验]
  definition: Exposing coated metal to a salt mist to compare corrosion resistance.
  definitionZh: 把有塗層的金屬置於鹽霧中，以比較抗腐蝕能力。
  related: [corrosion, galvanising]
- en: proof load test
  zh: 驗證荷載測試
  synonyms: [load test, loading test, proof test]
  zhSynonyms: [荷載測試, 負荷測試]
  mainland: [荷载试验]
  definition: Applying a specified load, above the working load, to show that an element performs safely.
  definitionZh: 施加高於工作荷載的指定荷載，以證明構件能安全使用。
  related: [load-cell, pile-load-test]
- en: heat soak test
  zh: 熱浸測試
  synonyms: [heat soaking]
  zhSynonyms: [熱浸處理]
  mainland: [均质处理]
  definition: Heating tempered glass in an oven so that panes with nickel sulphide inclusions break before installation.
  definitionZh: 把鋼化玻璃放入爐內加熱，使含硫化鎳雜質的玻璃在安裝前先行爆裂。
  related: [destructive-testing, quality-control]
- en: curtain wall performance test
  zh: 幕牆性能測試
  abbreviations: [PMU]
  synonyms: [performance mock-up test]
  mainland: [幕墙四性试验]
  definition: Testing a full-size facade specimen for air leakage, water penetration and resistance to wind.
  definitionZh: 以原大幕牆試件測試氣密、水密及抗風性能。
  related: [wind-load, proof-load-test]
- en: moisture meter
  zh: 濕度計
  synonyms: [damp meter]
  zhSynonyms: [電子濕度儀]
  mainland: [含水率测定仪]
  definition: A handheld instrument that indicates dampness in concrete, plaster or timber.
  definitionZh: 顯示混凝土、批盪或木材潮濕程度的手提儀器。
  related: [moisture-content, ponding-test]
- en: strain gauge
  zh: 應變計
  zhSynonyms: [應變片]
  definition: A sensor fixed to or cast in a member to measure its strain.
  definitionZh: 貼於或埋入構件以量度應變的感應器。
  related: [strain, load-cell]
- en: load cell
  zh: 荷重計
  zhSynonyms: [測力計]
  mainland: [荷载传感器, 轴力计]
  definition: A calibrated sensor that measures force in a test, strut or anchor.
  definitionZh: 經校準、用以量度測試、支撐或錨杆受力的感應器。
  related: [strain-gauge, calibration]
- en: dial gauge
  zh: 百分錶
  synonyms: [dial indicator]
  zhSynonyms: [千分錶, 針盤量規, 百分表]
  definition: A gauge with a plunger and dial that reads very small movements.
  definitionZh: 以測桿及錶盤顯示微小位移的量具。
  related: [pile-load-test, deflection]
- en: compression testing machine
  zh: 壓力試驗機
  synonyms: [cube crushing machine]
  zhSynonyms: [抗壓測試機]
  definition: A hydraulic press that crushes cubes and cores at a controlled rate and records the load.
  definitionZh: 以受控速率壓碎試塊及芯樣並記錄荷載的液壓機。
  related: [cube-test, calibration]
- en: thermocouple
  zh: 熱電偶
  definition: A two-wire temperature sensor, cast into thick pours to monitor their heat.
  definitionZh: 由兩種金屬線組成的溫度感應器，可埋入厚大澆築體監察溫度。
  related: [heat-of-hydration, maturity-method]
- en: sieve analysis
  zh: 篩分析
  synonyms: [grading test]
  zhSynonyms: [篩分測試]
  mainland: [筛分试验]
  definition: Shaking soil or aggregate through a stack of sieves and weighing what each retains.
  definitionZh: 把泥土或骨料通過一疊篩，並稱量各篩上的留存量。
  related: [particle-size-distribution, aggregate]
- en: particle size distribution
  zh: 粒徑分布
  abbreviations: [PSD]
  synonyms: [grading, grading curve]
  zhSynonyms: [級配, 顆粒大小分佈]
  mainland: [颗粒级配]
  definition: The proportions of different particle sizes in a soil or aggregate.
  definitionZh: 泥土或骨料中各種大小顆粒所佔的比例。
  related: [sieve-analysis, filter-layer]
- en: flakiness index
  zh: 片狀指數
  zhSynonyms: [扁平指數]
  definition: The percentage by mass of aggregate particles that are too thin for their size.
  definitionZh: 骨料中相對其粒徑過於扁薄的顆粒所佔質量百分比。
  related: [elongation-index, coarse-aggregate]
- en: elongation index
  zh: 細長指數
  zhSynonyms: [針狀指數]
  definition: The percentage by mass of aggregate particles that are too long for their size.
  definitionZh: 骨料中相對其粒徑過於細長的顆粒所佔質量百分比。
  related: [flakiness-index, coarse-aggregate]
- en: ten per cent fines value
  zh: 百分之十細粒值
  abbreviations: [TFV]
  synonyms: [10% fines value]
  definition: The force that crushes an aggregate sample enough to produce ten per cent fines.
  definitionZh: 把骨料樣本壓至產生百分之十細粒所需的力。
  related: [aggregate-impact-value, construction-standard-cs3]
- en: aggregate impact value
  zh: 骨料衝擊值
  abbreviations: [AIV]
  definition: The percentage of fines produced by standard hammer blows on aggregate; lower means tougher.
  definitionZh: 骨料經標準錘擊後產生的細粒百分比，數值越低越堅韌。
  related: [ten-per-cent-fines-value, los-angeles-abrasion-test]
- en: Los Angeles abrasion test
  zh: 洛杉磯磨耗測試
  synonyms: [LA abrasion test, Los Angeles value]
  definition: Tumbling aggregate with steel balls to measure its resistance to wear and breakage.
  definitionZh: 把骨料與鋼球一同滾動，以量度其抗磨損及抗碎裂能力。
  related: [aggregate-impact-value, aggregate]
- en: soundness test
  zh: 安定性測試
  synonyms: [magnesium sulphate soundness test]
  zhSynonyms: [堅固性測試]
  definition: A test that cement does not expand unduly after setting, or that aggregate resists weathering.
  definitionZh: 檢驗水泥凝結後不會過度膨脹，或骨料能抵受風化的測試。
  related: [cement, aggregate]
- en: Atterberg limits
  zh: 阿太堡界限
  synonyms: [consistency limits]
  zhSynonyms: [稠度界限]
  mainland: [界限含水率]
  definition: The moisture contents at which a fine soil changes between solid, plastic and liquid behaviour.
  definitionZh: 細粒土在固態、可塑及流動狀態之間轉變時的含水量。
  related: [liquid-limit, plastic-limit, plasticity-index]
- en: liquid limit
  zh: 液限
  abbreviations: [LL]
  zhSynonyms: [液性限度]
  definition: The moisture content at which a soil passes from plastic to liquid.
  definitionZh: 泥土由可塑轉為流動狀態時的含水量。
  related: [plastic-limit, atterberg-limits]
- en: plastic limit
  zh: 塑限
  abbreviations: [PL]
  zhSynonyms: [塑性限度]
  definition: The moisture content below which a soil crumbles when rolled into a thread.
  definitionZh: 泥土搓成細條時開始碎裂的含水量。
  related: [liquid-limit, atterberg-limits]
- en: plasticity index
  zh: 塑性指數
  abbreviations: [PI]
  definition: Liquid limit minus plastic limit, the moisture range over which a soil can be moulded.
  definitionZh: 液限減去塑限，即泥土保持可塑的含水量範圍。
  related: [atterberg-limits, clay]
- en: Proctor test
  zh: 擊實試驗
  synonyms: [Proctor compaction test, compaction test]
  zhSynonyms: [普氏壓實測試, 壓實測試]
  definition: Compacting soil at several moisture contents to find its maximum dry density and optimum moisture.
  definitionZh: 在不同含水量下擊實泥土，以求出最大乾密度及最佳含水量。
  related: [maximum-dry-density, optimum-moisture-content]
- en: maximum dry density
  zh: 最大乾密度
  abbreviations: [MDD]
  definition: The highest dry density that a soil reaches under a standard compactive effort.
  definitionZh: 泥土在標準擊實能量下可達到的最高乾密度。
  related: [proctor-test, relative-compaction]
- en: optimum moisture content
  zh: 最佳含水量
  abbreviations: [OMC]
  mainland: [最优含水率]
  definition: The moisture content at which a soil compacts to its maximum dry density.
  definitionZh: 泥土可壓實至最大乾密度時的含水量。
  related: [proctor-test, compaction]
- en: relative compaction
  zh: 相對壓實度
  synonyms: [degree of compaction]
  mainland: [压实度, 压实系数]
  definition: The dry density of fill in place as a percentage of its maximum dry density.
  definitionZh: 現場填土乾密度佔其最大乾密度的百分比。
  related: [sand-replacement-test, maximum-dry-density]
- en: sand replacement test
  zh: 灌砂法測試
  abbreviations: [SRT]
  synonyms: [in-situ density test, field density test]
  zhSynonyms: [換砂法, 現場密度測試]
  mainland: [灌砂法]
  definition: Finding the density of fill by digging a small hole and measuring its volume with calibrated sand.
  definitionZh: 在填土挖一小孔並以標準砂量度其體積，從而求出密度。
  related: [relative-compaction, nuclear-densometer]
- en: nuclear densometer
  zh: 核子密度儀
  synonyms: [nuclear density gauge]
  zhSynonyms: [核子密度計]
  definition: A gauge with a radioactive source that quickly reads the density and moisture of fill or asphalt.
  definitionZh: 利用放射源快速量度填土或瀝青物料密度及含水量的儀器。
  related: [sand-replacement-test, relative-compaction]
- en: California bearing ratio
  zh: 加州承載比
  abbreviations: [CBR]
  definition: A plunger penetration index of the strength of subgrade or sub-base, used in pavement design.
  definitionZh: 以貫入試驗得出的路基或底基層強度指標，用於路面設計。
  related: [compaction, plate-load-test]
- en: triaxial test
  zh: 三軸試驗
  synonyms: [triaxial compression test]
  zhSynonyms: [三軸測試]
  definition: Compressing a soil cylinder under all-round pressure to measure its shear strength.
  definitionZh: 在圍壓下壓縮圓柱形土樣，以量度抗剪強度。
  related: [shear-strength, mazier-sample]
- en: direct shear test
  zh: 直剪試驗
  synonyms: [shear box test]
  zhSynonyms: [剪力盒測試]
  definition: Sliding one half of a soil or rock joint sample over the other to measure shear strength.
  definitionZh: 使泥土或岩石節理樣本的上下兩半互相錯動，以量度抗剪強度。
  related: [shear-strength, triaxial-test]
- en: oedometer test
  zh: 固結試驗
  synonyms: [consolidation test]
  zhSynonyms: [單向固結測試]
  mainland: [压缩试验]
  definition: Loading a confined disc of soil in stages to measure how much and how fast it compresses.
  definitionZh: 向側面受限的土樣分級加載，量度其壓縮量及壓縮速度。
  related: [consolidation, undisturbed-sample]
- en: point load test
  zh: 點荷載試驗
  synonyms: [point load index]
  zhSynonyms: [點荷載測試]
  definition: Splitting rock between two steel points to obtain a quick index of its strength.
  definitionZh: 以兩個鋼錐壓裂岩石，快速得出強度指數。
  related: [uniaxial-compressive-strength, rock-core]
- en: uniaxial compressive strength
  zh: 單軸抗壓強度
  abbreviations: [UCS]
  synonyms: [unconfined compressive strength]
  zhSynonyms: [無側限抗壓強度]
  definition: The stress at which a rock or treated soil core fails when compressed with no side support.
  definitionZh: 岩芯或經處理土芯在沒有側向約束下受壓破壞時的應力。
  related: [point-load-test, rock-core]
- en: Marshall test
  zh: 馬歇爾試驗
  synonyms: [Marshall stability test]
  definition: Loading a warm compacted asphalt specimen to measure its stability and flow for mix design.
  definitionZh: 向加溫的壓實瀝青試件加載，量度穩定度及流值以設計配合比。
  related: [bitumen, mix-design]
- en: bitumen penetration test
  zh: 瀝青針入度測試
  synonyms: [penetration grade]
  zhSynonyms: [針入度]
  definition: Grading bitumen by how far a standard needle sinks into it under set conditions.
  definitionZh: 按標準針在指定條件下沉入的深度為瀝青分級。
  related: [bitumen, softening-point]
- en: softening point
  zh: 軟化點
  synonyms: [ring and ball test]
  definition: The temperature at which bitumen becomes soft enough for a steel ball to sag through it.
  definitionZh: 瀝青軟化至鋼球可使其下墜的溫度。
  related: [bitumen, bitumen-penetration-test]
- en: Hong Kong Laboratory Accreditation Scheme
  zh: 香港實驗所認可計劃
  abbreviations: [HOKLAS]
  synonyms: [HOKLAS laboratory, accredited laboratory]
  zhSynonyms: [認可實驗所]
  definition: The scheme that accredits laboratories as competent for named tests, commonly required for construction testing.
  definitionZh: 認可實驗所具備能力進行指定測試的計劃，建築測試一般要求由獲認可實驗所進行。
  related: [hong-kong-accreditation-service, test-report]
- en: Hong Kong Accreditation Service
  zh: 香港認可處
  abbreviations: [HKAS]
  definition: The government body that accredits laboratories, certification bodies and inspection bodies.
  definitionZh: 負責認可實驗所、認證機構及檢驗機構的政府部門。
  related: [hong-kong-laboratory-accreditation-scheme, product-certification]
- en: Public Works Laboratories
  zh: 工務試驗所
  abbreviations: [PWL, PWCL]
  synonyms: [Public Works Central Laboratory]
  zhSynonyms: [工務中央試驗所]
  definition: The government laboratories, run by the Civil Engineering and Development Department, that test materials for public works.
  definitionZh: 由土木工程拓展署管理、為工務工程測試物料的政府試驗所。
  related: [test-report, geotechnical-engineering-office]
- en: Construction Standard CS1
  zh: 建築標準CS1
  abbreviations: [CS1]
  definition: The Hong Kong standard for sampling and testing fresh and hardened concrete.
  definitionZh: 有關新拌及硬化混凝土取樣和測試的香港標準。
  related: [cube-test, slump-test]
- en: Construction Standard CS2
  zh: 建築標準CS2
  abbreviations: [CS2]
  definition: The Hong Kong standard for steel reinforcing bars, covering their properties, certification and testing.
  definitionZh: 有關鋼筋性能、認證及測試的香港標準。
  related: [high-yield-steel-bar, mill-certificate]
- en: Construction Standard CS3
  zh: 建築標準CS3
  abbreviations: [CS3]
  definition: The Hong Kong standard for the properties and testing of aggregates for concrete.
  definitionZh: 有關混凝土骨料性能及測試的香港標準。
  related: [aggregate, sieve-analysis]
- en: Quality Scheme for the Production and Supply of Concrete
  zh: 混凝土生產及供應質量規劃
  abbreviations: [QSPSC]
  definition: The Hong Kong certification scheme for the quality systems and output of ready-mixed concrete plants.
  definitionZh: 就預拌混凝土廠的品質系統及產品進行認證的香港計劃。
  related: [ready-mixed-concrete, product-certification]
- en: British Standard
  zh: 英國標準
  abbreviations: [BS, BS EN]
  mainland: [英标]
  definition: A standard published by the British Standards Institution, widely cited in Hong Kong specifications.
  definitionZh: 英國標準協會出版的標準，香港的規格廣泛引用。
  related: [eurocode, guobiao-standard]
- en: Guobiao standard
  zh: 國家標準
  abbreviations: [GB]
  synonyms: [GB standard, Chinese national standard]
  zhSynonyms: [國標]
  definition: A national standard of China, numbered with the prefix GB.
  definitionZh: 以GB為編號字頭的中國國家標準。
  related: [british-standard, astm-standard]
- en: ASTM standard
  zh: 美國材料及試驗學會標準
  abbreviations: [ASTM]
  mainland: [美标]
  definition: A material specification or test method published by ASTM International.
  definitionZh: 由美國材料及試驗學會出版的材料規格或測試方法。
  related: [british-standard, guobiao-standard]
- en: ISO 9001
  zh: ISO 9001品質管理體系
  abbreviations: [QMS]
  synonyms: [quality management system]
  zhSynonyms: [品質管理系統]
  mainland: [质量管理体系]
  definition: The international standard against which an organisation's quality management system is certified.
  definitionZh: 用以認證機構品質管理體系的國際標準。
  related: [quality-assurance, quality-control]
- en: quality assurance
  zh: 品質保證
  abbreviations: [QA]
  zhSynonyms: [質量保證, 質素保證]
  definition: The planned procedures and audits that give confidence that work will meet its requirements.
  definitionZh: 為確保工程符合要求而預先制訂的程序及審核。
  related: [quality-control, iso-9001]
- en: quality control
  zh: 品質控制
  abbreviations: [QC]
  zhSynonyms: [質量控制, 品質管制]
  mainland: [质检]
  definition: The inspections and tests that check whether materials and work actually conform.
  definitionZh: 查核物料及工程是否確實合格的檢查和測試。
  related: [quality-assurance, inspection-and-test-plan]
- en: inspection and test plan
  zh: 檢查及測試計劃
  abbreviations: [ITP]
  zhSynonyms: [檢驗及測試計劃]
  definition: A table of the checks for an activity, stating who does each, when and to what criteria.
  definitionZh: 列明某工序各項檢查由誰、在何時及按何準則進行的表。
  related: [hold-point, acceptance-criteria]
- en: hold point
  zh: 停工檢查點
  mainland: [停止点, 停工待检点]
  definition: A stage beyond which work may not continue until it has been inspected and released.
  definitionZh: 須經檢查及批准後方可繼續施工的階段。
  related: [inspection-and-test-plan, quality-control, witness-point]
- en: witness point
  zh: 見證點
  definition: A stage at which the inspector is invited to attend, but work may continue if they do not.
  definitionZh: 須通知檢查人員到場見證的階段，如對方沒有出席仍可繼續施工。
  related: [hold-point, inspection-and-test-plan]
- en: product certification
  zh: 產品認證
  synonyms: [product conformity certification]
  definition: Independent confirmation, by audit and testing, that a product consistently meets a standard.
  definitionZh: 由獨立機構透過審核及測試，確認產品持續符合標準。
  related: [hong-kong-accreditation-service, quality-assurance]
- en: test report
  zh: 測試報告
  synonyms: [test certificate]
  zhSynonyms: [測試證書]
  mainland: [检测报告]
  definition: A laboratory's signed record of the sample, method and results of a test.
  definitionZh: 實驗所簽發、載列測試樣本、方法及結果的紀錄。
  related: [hong-kong-laboratory-accreditation-scheme, acceptance-criteria]
- en: calibration
  zh: 校準
  zhSynonyms: [校正]
  mainland: [标定]
  definition: Comparing an instrument with a traceable reference to establish its error.
  definitionZh: 把儀器與可溯源的標準比較，以確定其誤差。
  related: [load-cell, traceability]
- en: sampling
  zh: 取樣
  zhSynonyms: [抽樣]
  site: [抽辦]
  definition: Taking a representative portion of a material for testing.
  definitionZh: 抽取具代表性的部分物料作測試。
  related: [specimen, batch]
- en: specimen
  zh: 試件
  synonyms: [test specimen, test piece]
  zhSynonyms: [試樣]
  definition: A piece prepared from a sample to the size and shape that a test requires.
  definitionZh: 由樣本按測試所需尺寸及形狀製備的物件。
  related: [sampling, test-cube]
- en: batch
  zh: 批次
  zhSynonyms: [批]
  mainland: [检验批]
  definition: A quantity of material made or delivered together and judged as one unit.
  definitionZh: 一同生產或交付、作為一個單位評定的一批物料。
  related: [sampling, traceability]
- en: acceptance criteria
  zh: 驗收準則
  synonyms: [compliance criteria]
  zhSynonyms: [合格準則, 接受準則]
  mainland: [验收标准]
  definition: The limits that results must meet for material or work to be accepted.
  definitionZh: 物料或工程獲接納所須符合的限值。
  related: [retest, test-report]
- en: retest
  zh: 重新測試
  zhSynonyms: [覆驗, 重驗]
  mainland: [复检]
  definition: Testing further samples from a batch after a failure, as the specification allows.
  definitionZh: 測試不合格後，按規格從同一批次再取樣測試。
  related: [acceptance-criteria, batch]
- en: traceability
  zh: 可追溯性
  zhSynonyms: [溯源性]
  definition: The ability to follow a material through records from its source to its position in the works.
  definitionZh: 可憑紀錄追查物料由來源至工程中所用位置的能力。
  related: [heat-number, batch]
- en: material
  zh: 物料
  synonyms: [building material, construction material]
  zhSynonyms: [材料, 建築材料, 建材]
  site: [料]
  definition: Anything that is built into the works, such as concrete, steel, timber or tiles.
  definitionZh: 用於建造工程的任何物品，例如混凝土、鋼材、木材或瓷磚。
  related: [concrete, steel, timber]
- en: test
  zh: 測試
  synonyms: [testing]
  zhSynonyms: [試驗, 檢測]
  definition: A set procedure that measures whether a material, a component or a system performs as specified.
  definitionZh: 按既定程序量度物料、構件或系統是否符合規格。
  related: [cube-test, proof-load-test]
- en: quality
  zh: 質素
  zhSynonyms: [品質, 質量]
  mainland: [质量]
  definition: How far materials and workmanship meet the specification.
  definitionZh: 物料及手工符合規格的程度。
  related: [quality-control, quality-assurance, workmanship]
- en: strength
  zh: 強度
  definition: The greatest stress that a material can carry before it fails.
  definitionZh: 物料在破壞前所能承受的最大應力。
  related: [compressive-strength, tensile-strength]
- en: metal
  zh: 金屬
  definition: A material such as steel, aluminium or copper, strong in tension and liable to corrode.
  definitionZh: 鋼、鋁、銅等物料，抗拉能力高，但可能銹蝕。
  related: [steel, aluminium, corrosion]
- en: plastic
  zh: 塑膠
  synonyms: [plastics]
  mainland: [塑料]
  definition: A light synthetic polymer, moulded into pipes, sheets and fittings.
  definitionZh: 可模製成喉管、板材及配件的輕質合成聚合物。
  related: [polyethylene, resin]
- en: glass
  zh: 玻璃
  definition: A hard, brittle, transparent sheet material used in windows, walls and balustrades.
  definitionZh: 堅硬易碎的透明板材，用於窗戶、牆身及欄河。
  related: [tempered-glass, laminated-glass, float-glass]
- en: stone
  zh: 石材
  zhSynonyms: [天然石, 石料]
  definition: Natural rock cut or dressed for walls, paving or cladding.
  definitionZh: 經切割或修琢，用於砌牆、鋪地或外牆飾面的天然岩石。
  related: [granite, marble]
- en: bamboo
  zh: 竹
  synonyms: [bamboo pole]
  zhSynonyms: [竹枝, 竹竿]
  definition: A hollow, light and springy cane, the traditional material of Hong Kong scaffolds.
  definitionZh: 中空、輕而有彈性的竹材，是香港棚架的傳統物料。
  related: [bamboo-scaffolding, bamboo-theatre, bamboo-scaffolder]
- en: resin
  zh: 樹脂
  definition: A liquid polymer that sets hard, used in adhesives, coatings and repair mortars.
  definitionZh: 可固化的液態聚合物，用於黏合劑、塗層及修補砂漿。
  related: [epoxy-resin]
- en: rubber
  zh: 橡膠
  definition: An elastic material used for seals, bearings and vibration mounts.
  definitionZh: 具彈性的物料，用於密封件、支座及避震墊。
  related: [gasket, sealant]
- en: adhesive
  zh: 黏合劑
  synonyms: [glue]
  zhSynonyms: [黏着劑, 膠水]
  mainland: [胶粘剂]
  definition: A substance that bonds two surfaces together as it sets.
  definitionZh: 凝固後把兩個表面黏合的物料。
  related: [tile-adhesive, contact-adhesive]
- en: coating
  zh: 塗層
  zhSynonyms: [塗料]
  definition: A thin layer applied to a surface to protect or decorate it.
  definitionZh: 塗在表面作保護或裝飾用的薄層。
  related: [powder-coating, fluorocarbon-coating]
- en: membrane
  zh: 薄膜
  definition: A thin, continuous sheet or coat that keeps out water or vapour.
  definitionZh: 阻隔水或水汽的連續薄片或塗膜。
  related: [waterproofing-membrane, liquid-applied-membrane]
- en: fibre
  zh: 纖維
  definition: Fine strands of glass, steel or polymer that reinforce a material or insulate.
  definitionZh: 玻璃、鋼或聚合物的幼絲，用以增強物料或隔熱。
  related: [fibre-reinforced-concrete, carbon-fibre-reinforced-polymer]
- en: polyethylene
  zh: 聚乙烯
  synonyms: [polythene]
  definition: A tough, flexible plastic used for pipes and protective sheeting.
  definitionZh: 堅韌而可彎曲的塑膠，用於製造喉管及保護膠膜。
  related: [polyethylene-pipe, high-density-polyethylene]
- en: polystyrene
  zh: 聚苯乙烯
  site: [發泡膠]
  definition: A plastic that is foamed into light boards for insulation and for forming voids.
  definitionZh: 可發泡製成輕質板材的塑膠，用於隔熱及預留孔洞。
  related: [extruded-polystyrene, expanded-polystyrene]
- en: wire
  zh: 金屬線
  synonyms: [steel wire]
  zhSynonyms: [鋼線, 鋼絲]
  site: [鐵線]
  definition: Metal drawn into a thin strand, for tying, fencing or making rope and mesh.
  definitionZh: 拉成幼條的金屬，用於綁紮、圍欄或製造纜索及網。
  related: [wire-rope, tying-wire, cable]
- en: chloride
  zh: 氯化物
  zhSynonyms: [氯離子]
  definition: A salt, mainly from seawater, that makes reinforcement rust when it reaches the bars.
  definitionZh: 主要來自海水的鹽分，滲至鋼筋時會引致銹蝕。
  related: [chloride-attack, chloride-content-test, corrosion]
- en: sulphate
  zh: 硫酸鹽
  definition: A salt in some soils and waters that reacts with cement and makes concrete swell and crack.
  definitionZh: 存在於某些泥土及水中的鹽分，會與水泥反應，使混凝土膨脹開裂。
  related: [sulphate-resisting-cement, sulphate-attack]
- en: moisture
  zh: 濕氣
  zhSynonyms: [水分, 水氣]
  definition: Water held in a material or in the air.
  definitionZh: 物料或空氣中所含的水分。
  related: [optimum-moisture-content, moisture-content, moisture-meter]
- en: temperature
  zh: 溫度
  definition: How hot a material or the air is, which governs curing, expansion and heat stress.
  definitionZh: 物料或空氣的冷熱程度，影響養護、脹縮及中暑風險。
  related: [curing, coefficient-of-thermal-expansion, heat-stroke]
- en: thickness
  zh: 厚度
  definition: The distance through a layer or a member from one face to the other.
  definitionZh: 一層物料或構件兩個表面之間的距離。
  related: [tolerance, dimension, diameter]
- en: diameter
  zh: 直徑
  definition: The width of a bar, pipe or pile through its centre.
  definitionZh: 鋼筋、喉管或樁通過圓心的闊度。
  related: [reinforcement, pipe, thickness]
- en: bentonite
  zh: 膨潤土
  zhSynonyms: [皂土]
  definition: A clay that swells in water, used in slurry to hold excavations open and in waterproofing.
  definitionZh: 遇水膨脹的黏土，可調成泥漿支撐挖掘面，亦用於防水。
  related: [bentonite-slurry, diaphragm-wall]
- en: galvanised steel
  zh: 鍍鋅鋼
  abbreviations: [GMS, GI]
  synonyms: [galvanised mild steel, galvanised iron]
  zhSynonyms: [鍍鋅鐵]
  site: [鉛水鐵]
  definition: Steel coated with zinc to protect it from rust.
  definitionZh: 表面鍍上鋅層以防銹蝕的鋼材。
  related: [galvanising, galvanised-steel-pipe, corrosion]
- en: zinc
  zh: 鋅
  definition: A metal that corrodes in place of the steel it coats, used for galvanising and roof sheets.
  definitionZh: 比鋼先受腐蝕、因而能保護鋼材的金屬，用於鍍鋅及屋面板。
  related: [galvanising, zinc-rich-primer]
- en: lead
  zh: 鉛
  definition: A soft, heavy, toxic metal that must not be used in solder for drinking water pipes.
  definitionZh: 柔軟、沉重而有毒的金屬，不得用於食水喉管的焊料。
  related: [metal, copper, zinc]
- en: iron
  zh: 鐵
  definition: The metal from which steel is made, used cast or ductile for pipes and covers.
  definitionZh: 煉鋼所用的金屬，亦以鑄鐵或球墨鑄鐵形式製造喉管及渠蓋。
  related: [cast-iron, steel]
- en: sample
  zh: 樣本
  zhSynonyms: [樣品, 試樣]
  site: [辦]
  definition: A small amount of a material, submitted for approval or taken for testing.
  definitionZh: 為呈交審批或進行測試而取的少量物料。
  related: [sample-board, test, mock-up]
