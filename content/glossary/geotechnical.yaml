- en: geotechnical engineering
  zh: 岩土工程
  synonyms: [geotechnics]
  zhSynonyms: [土力工程]
  definition: The engineering of soil, rock and groundwater for foundations, slopes, excavations and tunnels.
  definitionZh: 就地基、斜坡、挖掘及隧道處理泥土、岩石和地下水的工程學科。
  related: [soil-mechanics, foundation, slope]
- en: Geotechnical Engineering Office
  zh: 土力工程處
  abbreviations: [GEO]
  synonyms: [Geotechnical Control Office]
  site: [土力處]
  definition: The office of the Civil Engineering and Development Department responsible for slope safety and geotechnical control.
  definitionZh: 土木工程拓展署轄下負責斜坡安全及岩土工程管制的部門。
  related: [geoguide, landslip-prevention-and-mitigation-programme]
- en: Geoguide
  zh: 岩土指南
  definition: One of the Geotechnical Engineering Office's guides to good practice, on subjects such as retaining walls, site investigation and soil nails.
  definitionZh: 土力工程處出版的良好作業指南，題材包括擋土牆、場地勘察及泥釘等。
  related: [geotechnical-engineering-office, slope-maintenance]
- en: Code of Practice for Foundations
  zh: 基礎作業守則
  synonyms: [Foundation Code]
  definition: The Buildings Department code for the design, construction and testing of foundations.
  definitionZh: 屋宇署就基礎的設計、建造及測試發出的守則。
  related: [foundation, pile-load-test]
- en: geotechnical assessment
  zh: 岩土評估
  abbreviations: [GA]
  zhSynonyms: [土力評估]
  definition: A review of how a development and the ground, slopes and walls around it will affect one another.
  definitionZh: 就發展項目與周邊土地、斜坡及擋土牆的相互影響所作的評估。
  related: [desk-study, slope-stability]
- en: ground investigation
  zh: 土地勘測
  abbreviations: [GI]
  zhSynonyms: [探土, 地質勘探, 場地勘探, 土地勘探]
  mainland: [岩土工程勘察, 地勘]
  chapter: 123
  definition: Drilling, digging, sampling and testing to find out the soil, rock and groundwater beneath a site.
  definitionZh: 以鑽探、挖掘、取樣及測試查明地盤之下的泥土、岩石和地下水狀況。
  related: [site-investigation, borehole, trial-pit]
- en: site investigation
  zh: 地盤勘測
  abbreviations: [SI]
  zhSynonyms: [工地勘測, 場地勘察]
  mainland: [勘察]
  chapter: 123Q
  definition: The whole study of a site's physical conditions, including records, inspection and ground investigation.
  definitionZh: 對地盤實際狀況的全面研究，包括翻查紀錄、實地視察及土地勘測。
  related: [ground-investigation, desk-study]
- en: desk study
  zh: 資料研究
  synonyms: [desktop study]
  zhSynonyms: [案頭研究, 桌面研究]
  definition: A review of existing maps, photographs and records before fieldwork begins.
  definitionZh: 在實地工作前翻查現有地圖、照片及紀錄。
  related: [site-investigation, aerial-photograph-interpretation]
- en: aerial photograph interpretation
  zh: 航空照片判釋
  abbreviations: [API]
  zhSynonyms: [航攝照片分析]
  mainland: [航片解译]
  definition: Studying aerial photographs of different years to trace a site's history and past landslides.
  definitionZh: 研究不同年份的航空照片，以追查地盤歷史及過往山泥傾瀉。
  related: [desk-study, natural-terrain-hazard-study]
- en: borehole
  zh: 鑽孔
  abbreviations: [BH, DH]
  synonyms: [drillhole, drill hole, boring]
  zhSynonyms: [探孔, 勘探孔]
  definition: A narrow hole drilled into the ground to take samples, run tests or install instruments.
  definitionZh: 為取樣、測試或安裝儀器而鑽入地下的小孔。
  related: [borehole-log, rotary-drilling]
- en: borehole log
  zh: 鑽孔紀錄
  synonyms: [drillhole record, drillhole log]
  zhSynonyms: [鑽孔記錄]
  mainland: [钻孔柱状图]
  definition: The record of strata, samples, tests and water levels against depth in one borehole.
  definitionZh: 按深度列出某鑽孔的地層、樣本、測試及水位的紀錄。
  related: [borehole, stratum]
- en: trial pit
  zh: 探井
  abbreviations: [TP]
  synonyms: [test pit]
  zhSynonyms: [試坑, 探坑]
  definition: A shallow pit dug to inspect and sample the ground or expose foundations and utilities.
  definitionZh: 為檢視泥土、取樣或查看地基及地下設施而挖掘的淺坑。
  related: [ground-investigation, undisturbed-sample]
- en: rotary drilling
  zh: 旋轉鑽探
  synonyms: [rotary coring]
  mainland: [回转钻进]
  definition: Drilling with a rotating bit and a flush of water or foam, usually to recover cores.
  definitionZh: 以旋轉鑽頭配合水或泡沫沖洗的鑽探方法，通常用以取芯。
  related: [borehole, rock-core]
- en: predrilling
  zh: 預鑽
  synonyms: [pre-drill hole, pre-drilling]
  zhSynonyms: [預先鑽探]
  mainland: [超前钻]
  definition: Drilling at a pile position before construction to fix the level of suitable founding rock.
  definitionZh: 施工前在樁位鑽探，以確定合適承托岩層的水平。
  related: [founding-level, rockhead, proof-drilling]
- en: proof drilling
  zh: 驗證鑽探
  synonyms: [post-construction drilling]
  definition: Drilling after piling to confirm the quality of the rock on which the piles are founded.
  definitionZh: 樁柱完成後進行鑽探，以核實承托岩層的質素。
  related: [predrilling, interface-coring]
- en: interface coring
  zh: 界面取芯
  synonyms: [interface proof drilling, interface core]
  zhSynonyms: [接合面鑽探]
  mainland: [钻芯法]
  definition: Coring through the base of a bored pile to check that its concrete is in sound contact with the rock.
  definitionZh: 鑽穿鑽孔樁底部取芯，檢查混凝土與岩石是否緊密接觸。
  related: [bored-pile, proof-drilling]
- en: rock core
  zh: 岩芯
  zhSynonyms: [岩心, 石芯]
  definition: A cylinder of rock recovered by drilling for logging and testing.
  definitionZh: 鑽探取得、供記錄及測試的圓柱形岩石樣本。
  related: [core-box, rock-quality-designation]
- en: core box
  zh: 岩芯箱
  zhSynonyms: [岩心箱]
  definition: A partitioned box in which cores are laid out in order of depth.
  definitionZh: 按深度次序存放岩芯的分格箱。
  related: [rock-core, borehole-log]
- en: total core recovery
  zh: 總岩芯採取率
  abbreviations: [TCR]
  synonyms: [core recovery]
  zhSynonyms: [岩芯回收率]
  definition: The length of core recovered as a percentage of the length drilled.
  definitionZh: 取得的岩芯長度佔鑽進長度的百分比。
  related: [rock-quality-designation, rock-core]
- en: rock quality designation
  zh: 岩石質量指標
  abbreviations: [RQD]
  definition: The percentage of a core run made up of sound pieces at least 100 mm long.
  definitionZh: 長度不少於100毫米的完整岩芯段佔該次鑽進長度的百分比。
  related: [total-core-recovery, rock-mass-classification]
- en: Mazier sample
  zh: Mazier土樣
  synonyms: [Mazier, triple-tube sample]
  zhSynonyms: [三重管土樣]
  definition: A high-quality soil sample taken with a retractable triple-tube barrel, the usual way to sample saprolite in Hong Kong.
  definitionZh: 以可伸縮三重管取得的高質素土樣，是香港採集風化土的常用方法。
  related: [undisturbed-sample, triaxial-test]
- en: undisturbed sample
  zh: 原狀土樣
  zhSynonyms: [未擾動樣本, 不擾動土樣]
  definition: A soil sample that keeps its natural structure and moisture for strength or compressibility tests.
  definitionZh: 保持天然結構及含水量、供強度或壓縮測試的泥土樣本。
  related: [mazier-sample, oedometer-test]
- en: disturbed sample
  zh: 擾動土樣
  zhSynonyms: [擾動樣本]
  definition: A soil sample whose natural structure has been lost, suitable for classification and compaction tests.
  definitionZh: 天然結構已被破壞的泥土樣本，可作分類及擊實試驗。
  related: [undisturbed-sample, particle-size-distribution]
- en: standard penetration test
  zh: 標準貫入試驗
  abbreviations: [SPT]
  synonyms: [SPT N-value, N-value]
  zhSynonyms: [標準貫入測試, N值]
  mainland: [标贯]
  definition: A borehole test counting the hammer blows needed to drive a sampler 300 mm, giving the N-value of the soil.
  definitionZh: 在鑽孔內記錄把取樣器打入300毫米所需錘數的試驗，所得為泥土的N值。
  related: [borehole, cone-penetration-test]
- en: cone penetration test
  zh: 靜力觸探試驗
  abbreviations: [CPT, CPTU]
  synonyms: [piezocone test]
  zhSynonyms: [圓錐貫入試驗]
  mainland: [静探]
  definition: A test that pushes an instrumented cone steadily into soft ground to profile its resistance.
  definitionZh: 把裝有感應器的錐頭勻速壓入軟土，以量度各深度阻力的試驗。
  related: [standard-penetration-test, marine-deposit]
- en: GCO probe
  zh: 輕型動力觸探
  synonyms: [GCO probing, dynamic probing]
  zhSynonyms: [動力觸探, GCO探測]
  definition: A hand-operated drop-weight probe used in Hong Kong to compare the compactness of shallow soil and fill.
  definitionZh: 香港常用的人手落錘探桿測試，用以比較淺層泥土及填土的密實程度。
  related: [loose-fill, standard-penetration-test]
- en: vane shear test
  zh: 十字板剪切試驗
  synonyms: [field vane test]
  definition: A test that turns a four-bladed vane in soft clay to measure its undrained strength.
  definitionZh: 在軟黏土中轉動十字板以量度不排水強度的試驗。
  related: [undrained-shear-strength, clay]
- en: pressuremeter test
  zh: 旁壓試驗
  abbreviations: [PMT]
  definition: A test that inflates a probe against a borehole wall to measure ground stiffness.
  definitionZh: 使探頭在鑽孔內膨脹壓向孔壁，以量度岩土剛度的試驗。
  related: [borehole, plate-load-test]
- en: permeability test
  zh: 滲透試驗
  synonyms: [falling head test, constant head test]
  zhSynonyms: [滲透性測試]
  definition: A test that measures how fast water flows through soil under a known head.
  definitionZh: 量度水在已知水頭下流經泥土速度的試驗。
  related: [permeability, packer-test]
- en: packer test
  zh: 壓水試驗
  synonyms: [Lugeon test]
  definition: A test that pumps water into a sealed length of borehole to measure the permeability of rock.
  definitionZh: 把水壓入鑽孔的封隔段，以量度岩體滲透性的試驗。
  related: [permeability-test, rock-joint]
- en: plate load test
  zh: 平板荷載試驗
  synonyms: [plate bearing test, plate loading test]
  zhSynonyms: [壓板測試]
  mainland: [平板载荷试验]
  definition: Loading a steel plate on the ground in stages to verify bearing capacity and settlement.
  definitionZh: 向地面上的鋼板分級加載，以核實承載力及沉降的試驗。
  related: [bearing-capacity, footing]
- en: geophysical survey
  zh: 地球物理勘測
  mainland: [物探]
  definition: Mapping the ground indirectly from seismic, electrical, magnetic or radar measurements.
  definitionZh: 利用震波、電、磁或雷達量度結果間接探測地下狀況。
  related: [ground-investigation, karst]
- en: soil
  zh: 泥土
  synonyms: [earth]
  zhSynonyms: [土壤]
  site: [泥]
  mainland: [土体]
  definition: Loose or weakly bonded mineral particles with water and air in the spaces between them.
  definitionZh: 鬆散或黏結力弱的礦物顆粒，孔隙中含有水和空氣。
  related: [clay, silt, soil-mechanics]
- en: rock
  zh: 岩石
  zhSynonyms: [巖石]
  site: [石]
  definition: Hard natural mineral material that cannot be broken down by hand, in Hong Kong usually taken as decomposition Grades I to III.
  definitionZh: 不能用手弄碎的堅硬天然礦物體，在香港一般指風化等級第I至III級的物料。
  related: [bedrock, weathering-grade, granite]
- en: clay
  zh: 黏土
  zhSynonyms: [粘土]
  definition: A very fine soil that is plastic when wet, drains slowly and settles over a long time.
  definitionZh: 顆粒極細、濕時可塑的泥土，排水緩慢，沉降歷時長。
  related: [silt, consolidation]
- en: silt
  zh: 粉土
  zhSynonyms: [粉砂]
  definition: Soil with particles finer than sand and coarser than clay, easily washed away by water.
  definitionZh: 顆粒比砂細而比黏土粗的泥土，容易被水沖走。
  related: [clay, sand]
- en: gravel
  zh: 礫石
  zhSynonyms: [砂礫]
  definition: Rock particles coarser than sand and smaller than cobbles.
  definitionZh: 比砂粗而比卵石小的岩石顆粒。
  related: [cobble, sand]
- en: cobble
  zh: 卵石
  zhSynonyms: [中礫]
  definition: A rock fragment between gravel and boulder size, about 60 to 200 mm across.
  definitionZh: 大小介乎礫石與巨礫之間、直徑約60至200毫米的石塊。
  related: [gravel, boulder]
- en: boulder
  zh: 巨礫
  zhSynonyms: [孤石, 大石, 巨石]
  mainland: [漂石]
  definition: A large detached rock, which may obstruct piling or threaten to roll from a hillside.
  definitionZh: 脫離岩體的大石塊，可阻礙打樁或從山坡滾下。
  related: [corestone, rockfall]
- en: fill
  zh: 填土
  synonyms: [made ground, fill material]
  zhSynonyms: [填料]
  site: [填泥]
  definition: Soil or rock placed by people to raise or level the ground.
  definitionZh: 為填高或平整土地而人工鋪放的泥土或石料。
  related: [compaction, backfill, loose-fill]
- en: loose fill
  zh: 鬆散填土
  definition: Fill tipped without proper compaction, which can collapse and flow when saturated.
  definitionZh: 未經妥善壓實的填土，飽和時可崩塌及流動。
  related: [fill-slope, liquefaction]
- en: marine deposit
  zh: 海洋沉積物
  abbreviations: [MD]
  synonyms: [marine clay, marine mud]
  zhSynonyms: [海相沉積土]
  site: [海泥]
  definition: Soft clay, silt and sand laid down on the seabed, found beneath many reclamations.
  definitionZh: 沉積於海床的軟黏土、粉土及砂，常見於填海土地之下。
  related: [alluvium, consolidation, deep-cement-mixing]
- en: alluvium
  zh: 沖積土
  synonyms: [alluvial deposit]
  zhSynonyms: [沖積層, 沖積物]
  definition: Clay, sand and gravel deposited by rivers.
  definitionZh: 由河流沉積而成的黏土、砂及礫石。
  related: [colluvium, marine-deposit]
- en: colluvium
  zh: 坡積土
  zhSynonyms: [崩積土, 坡積物]
  definition: A mixture of soil and rock fragments that has moved downhill under gravity.
  definitionZh: 在重力作用下沿山坡下移並堆積的泥土及石塊。
  related: [alluvium, natural-terrain]
- en: residual soil
  zh: 殘積土
  synonyms: [Grade VI]
  zhSynonyms: [殘餘土]
  definition: Rock weathered in place so fully that its original texture has gone.
  definitionZh: 岩石在原地徹底風化、原有紋理已消失而成的泥土。
  related: [saprolite, weathering-grade]
- en: saprolite
  zh: 風化土
  synonyms: [decomposed rock]
  zhSynonyms: [腐泥土]
  definition: Soil formed by weathering in place that still shows the texture and joints of the parent rock.
  definitionZh: 原地風化而成、仍保留母岩紋理及節理的泥土。
  related: [completely-decomposed-granite, residual-soil]
- en: completely decomposed granite
  zh: 全風化花崗岩
  abbreviations: [CDG]
  synonyms: [Grade V granite]
  zhSynonyms: [完全風化花崗岩, 全風化花崗石]
  definition: Granite weathered to a sandy soil that keeps its rock texture but crumbles by hand.
  definitionZh: 已風化成砂質泥土的花崗岩，保留岩石紋理但可用手捏碎。
  related: [saprolite, highly-decomposed-granite, weathering-grade]
- en: completely decomposed volcanics
  zh: 全風化火山岩
  abbreviations: [CDV, CDT]
  synonyms: [completely decomposed tuff]
  zhSynonyms: [完全風化火山岩, 全風化凝灰岩]
  definition: Volcanic rock weathered to a silty soil that keeps its rock texture.
  definitionZh: 已風化成粉質泥土而仍保留岩石紋理的火山岩。
  related: [tuff, saprolite]
- en: highly decomposed granite
  zh: 高度風化花崗岩
  abbreviations: [HDG]
  synonyms: [Grade IV granite]
  zhSynonyms: [強風化花崗岩]
  definition: Granite weakened by weathering so that large pieces can be broken by hand.
  definitionZh: 因風化而變弱、大塊亦可用手折斷的花崗岩。
  related: [completely-decomposed-granite, moderately-decomposed-granite]
- en: moderately decomposed granite
  zh: 中度風化花崗岩
  abbreviations: [MDG]
  synonyms: [Grade III granite]
  site: [三級石]
  mainland: [中风化花岗岩]
  definition: Stained granite that cannot usually be broken by hand, commonly the weakest grade accepted as founding rock.
  definitionZh: 已變色但一般不能用手折斷的花崗岩，通常是可作承托岩層的最低等級。
  related: [weathering-grade, rockhead]
- en: weathering grade
  zh: 風化等級
  synonyms: [decomposition grade, rock grade]
  zhSynonyms: [風化程度]
  definition: The six-step scale of rock decomposition from fresh rock, Grade I, to residual soil, Grade VI.
  definitionZh: 由第I級新鮮岩石至第VI級殘積土的六級分類。
  related: [saprolite, bedrock]
- en: weathering
  zh: 風化
  synonyms: [decomposition]
  zhSynonyms: [風化作用]
  definition: The chemical and physical breakdown of rock in place, which can extend tens of metres deep in Hong Kong.
  definitionZh: 岩石在原地受化學及物理作用而分解，在香港可深達數十米。
  related: [weathering-grade, saprolite]
- en: corestone
  zh: 核心石
  zhSynonyms: [石核]
  mainland: [孤石, 球状风化体]
  definition: A rounded block of hard rock left within weathered soil, easily mistaken for bedrock.
  definitionZh: 殘留於風化土中的渾圓堅硬石塊，容易被誤認為基岩。
  related: [boulder, rockhead]
- en: bedrock
  zh: 基岩
  zhSynonyms: [岩層, 基岩層]
  site: [石層]
  definition: The continuous solid rock beneath the soil.
  definitionZh: 泥土之下連續的堅固岩體。
  related: [rockhead, end-bearing-pile]
- en: rockhead
  zh: 基岩面
  synonyms: [rockhead level]
  zhSynonyms: [岩面]
  site: [石面]
  definition: The level at which soil gives way to continuous rock of the specified quality.
  definitionZh: 泥土轉為符合指定質素連續岩層的水平。
  related: [bedrock, predrilling]
- en: granite
  zh: 花崗岩
  zhSynonyms: [花崗石, 花岡岩]
  site: [麻石]
  definition: A hard, coarse crystalline igneous rock that underlies much of urban Hong Kong and is used as aggregate and building stone.
  definitionZh: 堅硬、晶粒粗的火成岩，遍布香港市區地下，亦用作骨料及建築石材。
  related: [completely-decomposed-granite, tuff]
- en: tuff
  zh: 凝灰岩
  synonyms: [volcanic tuff]
  definition: Rock formed from volcanic ash, the commonest volcanic rock in Hong Kong.
  definitionZh: 由火山灰形成的岩石，是香港最常見的火山岩。
  related: [completely-decomposed-volcanics, granite]
- en: karst
  zh: 岩溶
  synonyms: [cavernous marble]
  zhSynonyms: [喀斯特, 溶洞]
  definition: Ground with cavities and an uneven rock surface dissolved by water, found in the buried marble of Yuen Long and Ma On Shan.
  definitionZh: 岩石被水溶蝕而形成洞穴及起伏岩面的地質，見於元朗及馬鞍山的地下大理岩。
  related: [sinkhole, rockhead]
- en: fault
  zh: 斷層
  synonyms: [fault zone]
  zhSynonyms: [斷層帶]
  definition: A fracture along which rock has moved, often with crushed, deeply weathered material beside it.
  definitionZh: 岩體曾沿之錯動的斷裂面，兩旁常有破碎及深度風化的物質。
  related: [rock-joint, rockhead]
- en: rock joint
  zh: 節理
  synonyms: [discontinuity]
  zhSynonyms: [岩石節理, 不連續面]
  mainland: [结构面]
  definition: A natural crack in rock, whose direction and roughness control whether blocks can slide.
  definitionZh: 岩石的天然裂面，其方向及粗糙程度決定石塊會否滑動。
  related: [rock-slope, fault]
- en: stratum
  zh: 地層
  synonyms: [strata, soil layer]
  zhSynonyms: [土層]
  definition: A distinct layer of soil or rock.
  definitionZh: 可明確區分的一層泥土或岩石。
  related: [borehole-log, founding-level]
- en: rock mass classification
  zh: 岩體分類
  abbreviations: [RMR]
  synonyms: [Q-system, rock mass rating]
  mainland: [岩体分级, 围岩分级]
  definition: Rating rock by strength, jointing and water to choose tunnel or slope support.
  definitionZh: 按強度、節理及地下水評定岩體，以選定隧道或斜坡的支護。
  related: [rock-quality-designation, rock-bolt]
- en: soil mechanics
  zh: 土力學
  definition: The study of how soil deforms, drains and fails under load.
  definitionZh: 研究泥土在荷載下變形、排水及破壞的學科。
  related: [effective-stress, shear-strength]
- en: groundwater
  zh: 地下水
  definition: Water held in the pores and cracks of soil and rock.
  definitionZh: 存在於泥土及岩石孔隙和裂隙中的水。
  related: [groundwater-table, dewatering]
- en: groundwater table
  zh: 地下水位
  abbreviations: [GWT, GWL]
  synonyms: [water table, groundwater level, phreatic surface]
  definition: The level in the ground at which pore water is at atmospheric pressure and below which the ground is saturated.
  definitionZh: 地下孔隙水壓等於大氣壓力的水平，其下的岩土處於飽和狀態。
  related: [standpipe, perched-water-table]
- en: perched water table
  zh: 上層滯水位
  synonyms: [perched water]
  zhSynonyms: [上層滯水]
  definition: A local body of groundwater held above the main water table by a less permeable layer.
  definitionZh: 被低滲透地層承托於主地下水位之上的局部地下水。
  related: [groundwater-table, colluvium]
- en: pore water pressure
  zh: 孔隙水壓力
  abbreviations: [PWP]
  synonyms: [pore pressure]
  zhSynonyms: [孔隙水壓]
  definition: The pressure of the water between soil particles; as it rises the soil weakens.
  definitionZh: 泥土顆粒之間的水壓，水壓上升會令泥土強度下降。
  related: [effective-stress, piezometer]
- en: effective stress
  zh: 有效應力
  definition: Total stress less pore water pressure, the part carried by the soil particles.
  definitionZh: 總應力減去孔隙水壓力，即由泥土顆粒承擔的應力。
  related: [pore-water-pressure, shear-strength]
- en: shear strength
  zh: 抗剪強度
  zhSynonyms: [剪切強度]
  definition: The greatest shear stress that soil, rock or another material can resist before sliding.
  definitionZh: 泥土、岩石或其他材料在滑動前可抵受的最大剪應力。
  related: [cohesion, angle-of-friction, triaxial-test]
- en: undrained shear strength
  zh: 不排水抗剪強度
  abbreviations: [Cu, Su]
  definition: The strength of clay loaded too quickly for its pore water to escape.
  definitionZh: 黏土在孔隙水來不及排出的快速加載下的強度。
  related: [vane-shear-test, clay]
- en: cohesion
  zh: 黏聚力
  zhSynonyms: [內聚力, 凝聚力]
  definition: The part of a soil's shear strength that does not depend on the pressure across the sliding surface.
  definitionZh: 泥土抗剪強度中與滑動面上壓力無關的部分。
  related: [angle-of-friction, shear-strength]
- en: angle of friction
  zh: 內摩擦角
  synonyms: [friction angle, angle of shearing resistance]
  zhSynonyms: [摩擦角, 抗剪角]
  definition: The angle expressing how a soil's shear strength rises with effective stress.
  definitionZh: 表示泥土抗剪強度隨有效應力增加程度的角度。
  related: [cohesion, shear-strength]
- en: permeability
  zh: 滲透性
  synonyms: [hydraulic conductivity, coefficient of permeability]
  zhSynonyms: [滲透系數, 透水性]
  definition: How readily water flows through soil, rock or concrete.
  definitionZh: 水流經泥土、岩石或混凝土的容易程度。
  related: [permeability-test, seepage]
- en: seepage
  zh: 滲流
  zhSynonyms: [滲水]
  definition: The slow flow of water through the ground or out of a slope face.
  definitionZh: 水在岩土中緩慢流動或從坡面滲出。
  related: [piping, permeability]
- en: consolidation
  zh: 固結
  definition: The slow compression of saturated clay as load squeezes out its water.
  definitionZh: 飽和黏土受荷載擠出水分而緩慢壓縮的過程。
  related: [settlement, oedometer-test, preloading]
- en: settlement
  zh: 沉降
  synonyms: [ground settlement, subsidence]
  zhSynonyms: [下陷, 地面沉降]
  definition: Downward movement of the ground or a structure.
  definitionZh: 地面或結構向下的位移。
  related: [differential-settlement, settlement-marker]
- en: differential settlement
  zh: 不均勻沉降
  synonyms: [uneven settlement]
  zhSynonyms: [差異沉降, 不平均沉降]
  definition: Unequal settlement between parts of a structure, causing tilt and cracks.
  definitionZh: 結構各部分沉降量不同，引致傾斜及裂縫。
  related: [settlement, tiltmeter]
- en: heave
  zh: 隆起
  synonyms: [base heave, ground heave]
  zhSynonyms: [坑底隆起]
  definition: Upward movement of the ground, as at the bottom of an excavation or beside driven piles.
  definitionZh: 地面向上的位移，例如在挖掘坑底或打入樁旁。
  related: [piping, excavation]
- en: piping
  zh: 管湧
  synonyms: [soil piping, internal erosion]
  definition: Seeping water carrying soil away to form channels, which can undermine an excavation or slope.
  definitionZh: 滲流帶走泥土而形成通道的現象，可掏空挖掘坑或斜坡。
  related: [seepage, sinkhole]
- en: liquefaction
  zh: 液化
  zhSynonyms: [土壤液化]
  definition: Sudden loss of strength in loose saturated soil as its pore pressure rises, so that it flows.
  definitionZh: 鬆散飽和泥土因孔隙水壓上升而突然失去強度並流動。
  related: [loose-fill, pore-water-pressure]
- en: bearing capacity
  zh: 承載力
  synonyms: [ultimate bearing capacity]
  zhSynonyms: [承重力]
  mainland: [地基承载力]
  definition: The pressure or load that the ground can support under a foundation before failing.
  definitionZh: 基礎之下的岩土在破壞前可承受的壓力或荷載。
  related: [allowable-bearing-pressure, plate-load-test]
- en: allowable bearing pressure
  zh: 容許承載壓力
  synonyms: [allowable bearing capacity]
  zhSynonyms: [容許承載力]
  definition: The foundation pressure that leaves an adequate margin against failure and keeps settlement acceptable.
  definitionZh: 既有足夠安全餘量、沉降亦可接受的基底壓力。
  related: [bearing-capacity, founding-level]
- en: earth pressure
  zh: 土壓力
  synonyms: [lateral earth pressure, soil pressure]
  zhSynonyms: [側向土壓力]
  definition: The sideways push of soil on a wall.
  definitionZh: 泥土對牆的側向推力。
  related: [active-earth-pressure, passive-earth-pressure, at-rest-earth-pressure]
- en: active earth pressure
  zh: 主動土壓力
  abbreviations: [Ka]
  definition: The minimum soil pressure, reached when a wall moves away from the soil it retains; its coefficient is Ka.
  definitionZh: 牆身離開所擋泥土移動時達到的最小土壓力，其系數以Ka表示。
  related: [passive-earth-pressure, retaining-wall]
- en: passive earth pressure
  zh: 被動土壓力
  abbreviations: [Kp]
  synonyms: [passive resistance]
  definition: The maximum resistance of soil to a wall being pushed into it; its coefficient is Kp.
  definitionZh: 牆身推向泥土時泥土所能提供的最大抗力，其系數以Kp表示。
  related: [active-earth-pressure, sheet-pile]
- en: at-rest earth pressure
  zh: 靜止土壓力
  abbreviations: [K0]
  definition: The soil pressure on a wall that does not move, such as a rigid basement wall; its coefficient is K0.
  definitionZh: 作用於不移動的牆（例如剛性地庫牆）上的土壓力，其系數以K0表示。
  related: [earth-pressure, active-earth-pressure]
- en: surcharge
  zh: 附加荷載
  synonyms: [surcharge load]
  zhSynonyms: [超載, 加載]
  mainland: [地面超载, 堆载]
  definition: Extra load on the ground behind a wall or above a slope, from traffic, buildings or stockpiles.
  definitionZh: 由交通、建築物或堆料施加於牆後或坡頂地面的額外荷載。
  related: [earth-pressure, preloading]
- en: uplift
  zh: 上浮力
  synonyms: [buoyancy, flotation, upthrust]
  zhSynonyms: [浮力, 上舉力]
  definition: An upward force on a structure, chiefly from groundwater under a basement.
  definitionZh: 作用於結構的向上力，主要來自地庫之下的地下水。
  related: [tension-pile, groundwater-table]
- en: void ratio
  zh: 孔隙比
  definition: The volume of the voids in a soil divided by the volume of its solids.
  definitionZh: 泥土中孔隙體積與固體顆粒體積之比。
  related: [consolidation, porosity]
- en: unit weight
  zh: 單位重量
  synonyms: [bulk unit weight]
  zhSynonyms: [容重]
  mainland: [重度]
  definition: The weight of soil or another material per unit volume, in kilonewtons per cubic metre.
  definitionZh: 泥土或其他材料每單位體積的重量，以每立方米千牛頓表示。
  related: [density, earth-pressure]
- en: soil suction
  zh: 土壤吸力
  synonyms: [matric suction]
  zhSynonyms: [基質吸力]
  definition: Negative pore pressure in unsaturated soil, which adds strength until rain soaks in.
  definitionZh: 非飽和泥土中的負孔隙水壓，可增加強度，但雨水滲入後便會消失。
  related: [pore-water-pressure, slope-stability]
- en: overburden
  zh: 覆蓋層
  zhSynonyms: [覆土, 表土層]
  chapter: 59F
  definition: The soil and weathered material lying above rock or above a tunnel.
  definitionZh: 覆蓋於岩層或隧道之上的泥土及風化物。
  related: [rockhead, effective-stress]
- en: sinkhole
  zh: 地陷
  synonyms: [ground collapse]
  zhSynonyms: [路陷, 沉洞]
  mainland: [地面塌陷]
  definition: A hole that opens at the surface when the soil beneath is washed or drawn away.
  definitionZh: 地下泥土被沖走或流失，令地面塌下而成的坑洞。
  related: [piping, karst]
- en: modulus of subgrade reaction
  zh: 地基反力系數
  synonyms: [soil spring stiffness]
  mainland: [基床系数]
  definition: The pressure needed to move the ground by a unit distance, used to model soil as springs.
  definitionZh: 使地基產生單位位移所需的壓力，用以把泥土模擬為彈簧。
  related: [raft-foundation, plate-load-test]
- en: foundation
  zh: 基礎
  synonyms: [foundation works]
  zhSynonyms: [地基, 地基工程, 基礎工程]
  chapter: 123Q
  definition: The lowest part of a structure, which passes its loads into the ground. Hong Kong commonly calls it 地基, which on the Mainland means the ground beneath it.
  definitionZh: 結構最底下、把荷載傳入岩土的部分。香港通稱地基；內地所稱的地基則指基礎之下的岩土。
  related: [shallow-foundation, pile, substructure]
- en: shallow foundation
  zh: 淺基礎
  zhSynonyms: [淺層地基]
  definition: A footing or raft that bears on ground near the surface.
  definitionZh: 由接近地面的岩土承托的基腳或筏基。
  related: [footing, raft-foundation, deep-foundation]
- en: deep foundation
  zh: 深基礎
  synonyms: [piled foundation, pile foundation]
  zhSynonyms: [樁基礎, 深層地基]
  mainland: [桩基]
  definition: A foundation such as piles that carries load down to strong ground at depth.
  definitionZh: 把荷載傳至深處堅固地層的基礎，例如樁。
  related: [pile, shallow-foundation]
- en: footing
  zh: 基腳
  synonyms: [spread footing]
  zhSynonyms: [擴展基腳, 地腳]
  mainland: [扩展基础]
  definition: A widened concrete base that spreads the load of a column or wall onto the ground.
  definitionZh: 把柱或牆的荷載分散至地層的擴大混凝土底座。
  related: [pad-footing, strip-footing]
- en: pad footing
  zh: 獨立基腳
  synonyms: [pad foundation, isolated footing]
  mainland: [独立基础]
  definition: A separate footing under one column.
  definitionZh: 承托單一支柱的基腳。
  related: [footing, strap-beam]
- en: strip footing
  zh: 條形基腳
  synonyms: [strip foundation]
  mainland: [条形基础]
  definition: A continuous footing under a wall or row of columns.
  definitionZh: 沿牆或一排柱連續設置的基腳。
  related: [footing, raft-foundation]
- en: combined footing
  zh: 聯合基腳
  mainland: [联合基础]
  definition: One footing shared by two or more columns that are close together or near a boundary.
  definitionZh: 由兩條或以上相距甚近或貼近地界的柱共用的基腳。
  related: [pad-footing, strap-beam]
- en: raft foundation
  zh: 筏式基礎
  synonyms: [raft, mat foundation]
  zhSynonyms: [筏基, 筏式地基]
  mainland: [筏板基础]
  definition: One thick slab that spreads the load of a whole building over the ground.
  definitionZh: 把整座建築物荷載分散至地層的一整塊厚板。
  related: [shallow-foundation, differential-settlement]
- en: ground beam
  zh: 地樑
  synonyms: [grade beam]
  site: [地陣]
  mainland: [基础梁]
  definition: A beam at ground level spanning between footings or caps to carry walls and slabs.
  definitionZh: 在地面水平跨於基腳或樁帽之間、承托牆及樓板的樑。
  related: [pile-cap, tie-beam]
- en: strap beam
  zh: 平衡樑
  synonyms: [balancing beam]
  zhSynonyms: [連繫樑]
  definition: A beam linking an eccentrically loaded footing or cap to an inner one to balance it.
  definitionZh: 把偏心受力的基腳或樁帽連至內側基礎以作平衡的樑。
  related: [eccentricity, ground-beam]
- en: founding level
  zh: 基底水平
  synonyms: [founding depth]
  zhSynonyms: [建基水平]
  mainland: [基底标高]
  definition: The level at which a footing or pile base bears on the ground.
  definitionZh: 基腳或樁底承托於地層的水平。
  related: [predrilling, allowable-bearing-pressure]
- en: pile
  zh: 樁
  zhSynonyms: [樁柱]
  chapter: 400
  definition: A long member driven or cast into the ground to carry load to deeper strata.
  definitionZh: 打入或澆築於地下、把荷載傳至深處地層的長形構件。
  related: [bored-pile, driven-pile, pile-cap]
- en: piling
  zh: 打樁工程
  synonyms: [piling works]
  zhSynonyms: [樁柱工程]
  site: [打樁]
  mainland: [桩基工程]
  chapter: 400
  definition: The work of installing piles by driving, boring or jacking.
  definitionZh: 以錘擊、鑽孔或壓入方式設置樁柱的工程。
  related: [pile, piling-record]
- en: percussive piling
  zh: 撞擊式打樁工程
  synonyms: [pile driving]
  zhSynonyms: [撞擊式打樁]
  mainland: [锤击沉桩]
  chapter: 400
  definition: Driving piles with hammer blows, which in Hong Kong needs a construction noise permit setting the hours of work.
  definitionZh: 以錘擊方式把樁打入地下的工程，在香港須領有訂明施工時間的建築噪音許可證。
  related: [driven-pile, construction-noise-permit, hydraulic-hammer]
- en: pile cap
  zh: 樁帽
  zhSynonyms: [樁承台]
  mainland: [承台]
  definition: A thick concrete block that joins the heads of piles and passes column or wall loads to them.
  definitionZh: 連接各樁頂部、把柱或牆的荷載傳至樁的厚混凝土塊。
  related: [pile-group, cut-off-level]
- en: pile group
  zh: 樁群
  zhSynonyms: [樁組]
  mainland: [群桩]
  definition: Piles close enough under one cap to affect each other's capacity and settlement.
  definitionZh: 同一樁帽下距離相近、承載力及沉降互相影響的一組樁。
  related: [pile-cap, pile]
- en: bored pile
  zh: 鑽孔樁
  synonyms: [replacement pile, cast-in-place pile]
  zhSynonyms: [鑽孔灌注樁, 灌注樁]
  site: [磨樁, 鑽樁]
  definition: A pile made by excavating a shaft, lowering a steel cage and filling it with concrete.
  definitionZh: 先挖出樁孔，再放入鋼筋籠並灌注混凝土而成的樁。
  related: [large-diameter-bored-pile, tremie, casing]
- en: large-diameter bored pile
  zh: 大直徑鑽孔樁
  abbreviations: [LDBP]
  zhSynonyms: [大口徑鑽孔樁, 大孔徑鑽孔樁]
  definition: A bored pile over 750 mm across, usually founded on rock to carry a tall building or bridge.
  definitionZh: 直徑超過750毫米的鑽孔樁，通常建於岩層上以承托高樓或橋樑。
  related: [bored-pile, bell-out, interface-coring]
- en: driven pile
  zh: 打入樁
  synonyms: [percussive pile, displacement pile]
  zhSynonyms: [撞擊式樁, 錘擊樁, 撞擊樁]
  definition: A steel or precast pile hammered into the ground.
  definitionZh: 以樁錘打入地下的鋼樁或預製樁。
  related: [final-set, steel-h-pile]
- en: steel H-pile
  zh: 工字鋼樁
  synonyms: [H-pile, driven H-pile]
  zhSynonyms: [工字樁, H型鋼樁]
  site: [工字鐵樁]
  definition: A heavy H-section driven into the ground in lengths welded end to end.
  definitionZh: 逐段焊接並打入地下的重型工字鋼材。
  related: [driven-pile, socketed-h-pile]
- en: socketed H-pile
  zh: 嵌岩工字樁
  synonyms: [socketed steel H-pile, rock-socketed H-pile, prebored H-pile, socket H-pile]
  zhSynonyms: [預鑽孔工字樁, 嵌岩工字鋼樁, 套接工字樁]
  definition: A steel H-section lowered into a hole drilled into rock and grouted in place.
  definitionZh: 把工字鋼放入鑽至岩層的孔內再灌漿而成的樁。
  related: [rock-socket, steel-h-pile]
- en: mini-pile
  zh: 微型樁
  synonyms: [micropile]
  zhSynonyms: [迷你樁, 小型樁]
  definition: A small drilled pile of steel bars grouted inside a permanent casing and socketed into rock, suited to cramped sites.
  definitionZh: 在永久套管內放入鋼筋、灌漿並嵌入岩層的小直徑樁，適用於狹窄地盤。
  related: [rock-socket, casing]
- en: barrette
  zh: 方形樁
  synonyms: [barrette pile]
  zhSynonyms: [矩形樁, 壁板樁]
  definition: A rectangular cast-in-place pile dug under slurry with diaphragm wall equipment.
  definitionZh: 以連續牆機械在泥漿護壁下挖掘並澆築的長方形樁。
  related: [diaphragm-wall, shaft-grouting]
- en: precast prestressed spun concrete pile
  zh: 預製預應力混凝土管樁
  abbreviations: [PHC]
  synonyms: [spun pile, Daido pile]
  site: [大同樁]
  mainland: [预应力管桩]
  definition: A hollow prestressed pile made by spinning in a mould and then driven or jacked.
  definitionZh: 以離心法製成的空心預應力樁，以錘擊或壓入方式設置。
  related: [driven-pile, prestressed-concrete]
- en: continuous flight auger pile
  zh: 連續螺旋鑽孔樁
  abbreviations: [CFA]
  synonyms: [CFA pile, auger pile]
  mainland: [长螺旋钻孔灌注桩]
  definition: A pile formed by pumping grout or concrete through a hollow auger as it is withdrawn.
  definitionZh: 在提起空心螺旋鑽時經鑽桿泵入漿料或混凝土而成的樁。
  related: [bored-pile, friction-pile]
- en: jacked pile
  zh: 壓入樁
  synonyms: [pressed-in pile]
  mainland: [静压桩]
  definition: A pile pushed into the ground hydraulically, with little noise or vibration.
  definitionZh: 以液壓推入地下的樁，噪音及震動輕微。
  related: [driven-pile, underpinning]
- en: friction pile
  zh: 摩擦樁
  synonyms: [floating pile]
  definition: A pile that carries its load mainly by friction along its shaft.
  definitionZh: 主要靠樁身摩擦力承受荷載的樁。
  related: [shaft-friction, end-bearing-pile]
- en: end-bearing pile
  zh: 端承樁
  definition: A pile that carries its load mainly through its base on rock or hard soil.
  definitionZh: 主要靠樁底支承於岩層或硬土的樁。
  related: [friction-pile, bedrock]
- en: raking pile
  zh: 斜樁
  synonyms: [batter pile, raked pile]
  definition: A pile installed at an angle to resist horizontal force.
  definitionZh: 傾斜設置以抵抗水平力的樁。
  related: [lateral-load, mini-pile]
- en: tension pile
  zh: 抗拔樁
  synonyms: [uplift pile]
  zhSynonyms: [拉力樁]
  definition: A pile that holds a structure down against water pressure or overturning.
  definitionZh: 抵抗水浮力或傾覆、把結構向下拉住的樁。
  related: [uplift, shaft-friction]
- en: trial pile
  zh: 試驗樁
  synonyms: [test pile, preliminary pile]
  zhSynonyms: [試樁]
  definition: A pile installed ahead of the working piles to verify the design and method.
  definitionZh: 在工作樁之前設置、用以核實設計及施工方法的樁。
  related: [pile-load-test, final-set]
- en: caisson
  zh: 沉箱
  mainland: [沉井]
  definition: A large shaft or box sunk into the ground or seabed and filled to form a foundation or wall.
  definitionZh: 沉入地下或海床並加以填實、用作基礎或牆的大型井筒或箱體。
  related: [hand-dug-caisson, deep-foundation]
- en: hand-dug caisson
  zh: 人工挖掘沉箱
  zhSynonyms: [手挖沉箱]
  mainland: [人工挖孔桩]
  chapter: 123
  definition: A foundation shaft dug by workers inside it, now allowed only exceptionally in Hong Kong because of the danger to health and life.
  definitionZh: 由工人在井內挖掘的基礎豎井，因危害健康及性命，香港現時只在特殊情況下准許使用。
  related: [caisson, bored-pile]
- en: bell-out
  zh: 擴底
  synonyms: [under-ream, enlarged base]
  zhSynonyms: [擴大樁底]
  definition: A cone-shaped enlargement at the foot of a bored pile that increases its bearing area.
  definitionZh: 鑽孔樁底部的錐形擴大部分，用以增加承壓面積。
  related: [large-diameter-bored-pile, rock-socket]
- en: rock socket
  zh: 嵌岩段
  synonyms: [socket length]
  site: [入石]
  definition: The length of a pile formed within rock, which transfers load by bond on its sides.
  definitionZh: 樁嵌入岩層的一段，靠側面黏結傳遞荷載。
  related: [socketed-h-pile, rockhead]
- en: casing
  zh: 套管
  synonyms: [temporary casing, permanent casing, steel casing]
  zhSynonyms: [鋼套管, 套筒]
  mainland: [护筒]
  definition: A steel tube that holds a borehole or pile shaft open.
  definitionZh: 支撐鑽孔或樁孔孔壁的鋼管。
  related: [bored-pile, mini-pile]
- en: pile head
  zh: 樁頭
  zhSynonyms: [樁頂]
  definition: The top of a pile, trimmed and built into the cap.
  definitionZh: 樁的頂部，經修整後嵌入樁帽。
  related: [cut-off-level, pile-toe]
- en: pile toe
  zh: 樁底
  synonyms: [pile tip, pile base]
  zhSynonyms: [樁腳]
  mainland: [桩端]
  definition: The lower end of a pile.
  definitionZh: 樁的下端。
  related: [pile-head, founding-level]
- en: pile shoe
  zh: 樁靴
  synonyms: [driving shoe]
  zhSynonyms: [樁尖]
  definition: A steel fitting that protects the toe of a driven pile in hard ground.
  definitionZh: 在堅硬地層中保護打入樁底端的鋼配件。
  related: [driven-pile, pile-toe]
- en: pile splice
  zh: 樁接頭
  synonyms: [pile splicing, pile joint]
  site: [駁樁]
  mainland: [接桩]
  definition: The joint, usually a butt weld in steel piles, by which one length of pile is added to another.
  definitionZh: 把兩段樁首尾連接的接頭，鋼樁通常採用對接焊。
  related: [steel-h-pile, butt-weld]
- en: cut-off level
  zh: 截樁水平
  abbreviations: [COL]
  synonyms: [pile cut-off level]
  mainland: [桩顶标高]
  definition: The level to which a pile is trimmed before the cap is cast.
  definitionZh: 澆築樁帽前把樁截至的水平。
  related: [pile-head, pile-cap]
- en: pile trimming
  zh: 截樁
  synonyms: [pile head trimming, pile cropping]
  site: [打樁頭]
  mainland: [破桩头]
  definition: Breaking or cutting a pile down to cut-off level so that sound material is built into the cap.
  definitionZh: 把樁鑿低或切割至截樁水平，使完好的樁身嵌入樁帽。
  related: [cut-off-level, pile-head]
- en: final set
  zh: 最終貫入度
  synonyms: [pile set, set]
  zhSynonyms: [最後貫入度]
  site: [收錘]
  definition: The penetration of a driven pile over its last blows, measured to show that it has reached the required resistance.
  definitionZh: 打入樁在最後數錘的貫入量，用以證明已達所需阻力。
  related: [hiley-formula, driven-pile]
- en: Hiley formula
  zh: Hiley打樁公式
  synonyms: [pile driving formula, dynamic formula]
  zhSynonyms: [打樁公式, 希利公式]
  definition: A formula estimating a driven pile's resistance from hammer energy, set and temporary compression.
  definitionZh: 根據錘擊能量、貫入度及彈性壓縮量估算打入樁阻力的公式。
  related: [final-set, dynamic-pile-test]
- en: shaft friction
  zh: 樁身摩擦力
  synonyms: [skin friction, shaft resistance]
  zhSynonyms: [表面摩擦力]
  mainland: [桩侧摩阻力]
  definition: The resistance developed between the side of a pile and the ground.
  definitionZh: 樁側與周圍岩土之間產生的阻力。
  related: [friction-pile, negative-skin-friction]
- en: end bearing
  zh: 端承力
  synonyms: [base resistance, toe resistance]
  zhSynonyms: [樁底承載力]
  mainland: [桩端阻力]
  definition: The resistance that a pile gains from the ground beneath its base.
  definitionZh: 樁從樁底之下的岩土取得的承托力。
  related: [end-bearing-pile, shaft-friction]
- en: negative skin friction
  zh: 負摩擦力
  abbreviations: [NSF]
  synonyms: [downdrag]
  zhSynonyms: [負表面摩擦力]
  mainland: [负摩阻力]
  definition: Downward drag on a pile from soil settling round it, common in reclaimed land.
  definitionZh: 周圍泥土沉降對樁產生的向下拖力，常見於填海土地。
  related: [shaft-friction, consolidation]
- en: shaft grouting
  zh: 樁身灌漿
  mainland: [桩侧后注浆]
  definition: Injecting grout along the outside of a completed pile or barrette to increase its friction.
  definitionZh: 沿已完成的樁外側注漿，以增加摩擦力。
  related: [barrette, shaft-friction]
- en: preboring
  zh: 預鑽孔
  mainland: [引孔]
  definition: Drilling through boulders or hard layers so that a pile or sheet pile can then be installed.
  definitionZh: 先鑽穿孤石或硬層，以便其後設置樁或板樁。
  related: [sheet-pile, boulder]
- en: air lifting
  zh: 氣舉清孔
  synonyms: [airlift, pile base cleaning]
  site: [洗孔]
  mainland: [气举反循环清孔]
  definition: Cleaning sediment from a pile shaft with water drawn up a pipe by compressed air.
  definitionZh: 以壓縮空氣帶動水流沿喉管上升，清除樁孔內的沉渣。
  related: [bored-pile, tremie]
- en: tremie
  zh: 導管
  synonyms: [tremie pipe, tremie concreting]
  zhSynonyms: [混凝土導管, 水下澆注導管]
  definition: A pipe for placing concrete under water or slurry, with its outlet kept buried in the fresh concrete.
  definitionZh: 在水或泥漿下澆注混凝土的喉管，出口須一直埋於新拌混凝土內。
  related: [bored-pile, diaphragm-wall]
- en: bentonite slurry
  zh: 膨潤土泥漿
  synonyms: [drilling mud]
  mainland: [护壁泥浆]
  definition: A clay suspension that holds up the sides of a trench or bore during excavation.
  definitionZh: 挖掘時用以穩定槽壁或孔壁的黏土懸浮液。
  related: [diaphragm-wall, barrette]
- en: pile load test
  zh: 樁荷載測試
  abbreviations: [SLT]
  synonyms: [static load test, pile loading test]
  zhSynonyms: [樁柱負荷測試, 靜荷載測試, 靜載試驗]
  site: [試樁]
  mainland: [单桩静载试验]
  definition: Loading a pile by jack and measuring its settlement to prove its capacity.
  definitionZh: 以千斤頂向樁加載並量度沉降，以驗證其承載力。
  related: [trial-pile, dynamic-pile-test]
- en: dynamic pile test
  zh: 樁動力測試
  abbreviations: [PDA]
  synonyms: [PDA test, dynamic load test, CAPWAP]
  mainland: [高应变检测, 大应变]
  definition: Measuring strain and acceleration under hammer blows to estimate a pile's capacity and integrity.
  definitionZh: 量度樁在錘擊下的應變及加速度，以估算承載力及完整性。
  related: [driven-pile, pile-load-test]
- en: sonic logging
  zh: 聲波測試
  abbreviations: [CSL]
  synonyms: [cross-hole sonic logging, sonic test]
  zhSynonyms: [跨孔聲波測試]
  mainland: [声波透射法]
  definition: Sending ultrasonic pulses between tubes cast in a pile to find defective concrete.
  definitionZh: 在預埋於樁內的管之間發送超聲波，以找出有缺陷的混凝土。
  related: [bored-pile, pile-integrity-test]
- en: pile integrity test
  zh: 樁完整性測試
  abbreviations: [PIT]
  synonyms: [low strain test]
  mainland: [低应变检测, 小应变]
  definition: Tapping a pile head and reading the echo to detect cracks or necking.
  definitionZh: 敲擊樁頂並分析回波，以偵測裂縫或縮頸。
  related: [sonic-logging, dynamic-pile-test]
- en: Koden test
  zh: 超聲波孔壁測試
  synonyms: [ultrasonic echo sounder test, Koden]
  mainland: [超声波成孔检测]
  definition: An ultrasonic scan of an excavated shaft or trench to check its verticality and shape.
  definitionZh: 以超聲波掃描已挖掘的樁孔或槽段，檢查垂直度及形狀。
  related: [bell-out, diaphragm-wall]
- en: piling record
  zh: 打樁紀錄
  synonyms: [pile record, pile driving record]
  zhSynonyms: [打樁記錄]
  definition: The record of each pile's position, length, materials and installation results.
  definitionZh: 載列每支樁的位置、長度、物料及施工結果的紀錄。
  related: [piling, final-set]
- en: underpinning
  zh: 托換基礎
  zhSynonyms: [托底, 托底工程]
  mainland: [基础托换]
  definition: Giving an existing foundation new or deeper support while the structure stays in place.
  definitionZh: 在結構保持原位下，為現有基礎加設新的或更深的支承。
  related: [mini-pile, settlement]
- en: excavation
  zh: 挖掘
  synonyms: [digging, excavation works, excavate]
  zhSynonyms: [挖掘工程, 開挖]
  site: [掘泥, 挖泥, 掘地]
  mainland: [土方开挖, 基坑]
  definition: Removing soil or rock from the ground, or the hole that results.
  definitionZh: 從地面移走泥土或岩石，亦指所形成的坑。
  related: [bulk-excavation, excavation-and-lateral-support]
- en: bulk excavation
  zh: 大型挖掘工程
  synonyms: [mass excavation]
  mainland: [大开挖]
  chapter: 123Q
  definition: Excavation of the ground in volume, as for a basement, as distinct from digging for ground investigation, utility trenches, drains or piles.
  definitionZh: 大量挖走岩土的工程，例如開挖地庫，有別於為土地勘測、公用設施坑道、渠道或樁柱而作的挖掘。
  related: [excavation, site-formation]
- en: open cut excavation
  zh: 明挖
  synonyms: [open cut, open excavation]
  zhSynonyms: [露天挖掘]
  mainland: [放坡开挖]
  definition: Excavation from the surface, in foundation work usually with sloping sides instead of retaining walls.
  definitionZh: 由地面向下開挖；在地基工程中通常指不設擋土牆、以斜坡保持坑壁穩定的挖掘。
  related: [excavation, excavation-and-lateral-support]
- en: site formation
  zh: 地盤平整
  synonyms: [site formation works]
  zhSynonyms: [工地平整, 土地平整, 工地平整工程, 地盤平整工程, 土地平整工程]
  site: [開山]
  mainland: [场地平整]
  definition: Cutting, filling and retaining the ground to create platforms for development.
  definitionZh: 以削土、填土及擋土工程開闢發展用的平台。
  related: [cut-and-fill, formation-level]
- en: earthworks
  zh: 土方工程
  zhSynonyms: [土工工程]
  mainland: [土石方工程]
  definition: The excavation, moving, placing and compaction of soil and rock.
  definitionZh: 挖掘、運送、鋪填及壓實泥土和石料的工程。
  related: [cut-and-fill, compaction]
- en: cut and fill
  zh: 挖填
  zhSynonyms: [削土及填土, 挖方及填方]
  definition: Levelling land by excavating high ground and using the material to raise low ground.
  definitionZh: 挖去高處並以所得物料填高低處的平整方法。
  related: [earthworks, site-formation]
- en: backfill
  zh: 回填
  synonyms: [backfilling]
  zhSynonyms: [回填土, 回填料]
  site: [回泥]
  definition: Material put back and compacted in an excavation or behind a wall, or the act of placing it.
  definitionZh: 在挖掘坑內或牆後重新填入並壓實物料，亦指所填的物料。
  related: [compaction, fill]
- en: compaction
  zh: 壓實
  zhSynonyms: [夯實, 碾壓]
  definition: Rolling or ramming fill in layers to drive out air and make it denser.
  definitionZh: 把填料分層碾壓或夯打，排出空氣使其密實。
  related: [relative-compaction, optimum-moisture-content]
- en: rockfill
  zh: 填石
  zhSynonyms: [石填料, 堆石]
  definition: Free-draining fill of hard broken rock.
  definitionZh: 由堅硬碎石組成、排水良好的填料。
  related: [fill, gabion]
- en: formation level
  zh: 平整水平
  synonyms: [final excavation level]
  zhSynonyms: [平整面]
  mainland: [基坑底标高]
  definition: The finished level of excavation or filling on which construction starts.
  definitionZh: 挖掘或填土完成後、在其上開始建造的水平。
  related: [site-formation, blinding]
- en: blasting
  zh: 爆破
  synonyms: [rock blasting]
  zhSynonyms: [爆石]
  definition: Breaking rock with explosives loaded in drilled holes.
  definitionZh: 在鑽孔內裝入炸藥以破碎岩石。
  related: [peak-particle-velocity, excavation]
- en: excavation and lateral support
  zh: 挖掘與側向承托
  abbreviations: [ELS]
  synonyms: [ELS works]
  zhSynonyms: [挖掘及側向承托工程, 挖掘與側向承托工程]
  mainland: [基坑支护]
  definition: An excavation together with the walls, struts or anchors that hold its sides and protect nearby ground.
  definitionZh: 挖掘工程連同用以支撐坑壁及保護鄰近土地的擋土牆、支撐或錨杆。
  related: [sheet-pile, strut, dewatering, waling]
- en: king post
  zh: 中間立柱
  zhSynonyms: [中柱, 中間樁]
  mainland: [立柱桩, 支撑立柱]
  definition: A vertical steel post inside an excavation that carries long struts or a temporary deck and stops the struts buckling.
  definitionZh: 設於挖掘坑內的垂直鋼柱，承托長支撐或臨時平台，並防止支撐屈曲。
  related: [strut, waling, excavation-and-lateral-support]
- en: waling
  zh: 橫擋
  synonyms: [waler, wale, waling beam]
  zhSynonyms: [橫檔, 腰樑, 圍檁]
  mainland: [围檩, 腰梁]
  definition: A horizontal beam along the face of an excavation wall that collects earth pressure and passes it to struts or anchors.
  definitionZh: 沿挖掘坑擋土牆面設置的水平樑，把土壓力傳至支撐或地錨。
  related: [strut, sheet-pile, king-post]
- en: sheet pile
  zh: 鋼板樁
  synonyms: [sheet piling, sheet pile wall, steel sheet pile, sheetpile]
  zhSynonyms: [板樁]
  site: [閘板]
  mainland: [拉森钢板桩, 拉森桩]
  definition: An interlocking steel section driven in a row to retain soil and water.
  definitionZh: 互相扣連、成排打入地下以擋土及止水的鋼材。
  related: [excavation-and-lateral-support, pipe-pile-wall]
- en: cofferdam
  zh: 圍堰
  definition: A temporary enclosure, often of sheet piles, that keeps out water and soil so that work can be done in the dry.
  definitionZh: 多以鋼板樁築成的臨時圍封結構，用以擋水擋土，以便在乾爽環境施工。
  related: [sheet-pile, dewatering]
- en: pipe pile wall
  zh: 管樁牆
  synonyms: [pipe pile]
  zhSynonyms: [鋼管樁牆, 管樁]
  mainland: [钢管桩]
  definition: A wall of steel tubes drilled in a row, able to pass through boulders and usually sealed by grouting.
  definitionZh: 成排鑽入鋼管而成的擋土牆，可穿過孤石，通常配合灌漿止水。
  related: [grout-curtain, sheet-pile]
- en: soldier pile wall
  zh: 豎樁擋板牆
  synonyms: [soldier pile, king post wall]
  zhSynonyms: [工字樁擋土牆]
  definition: A wall of spaced steel piles with boards or plates fitted between them as digging proceeds.
  definitionZh: 由相隔的鋼樁及隨挖掘裝於其間的擋板組成的擋土牆。
  related: [excavation-and-lateral-support, pipe-pile-wall]
- en: lagging
  zh: 擋板
  synonyms: [lagging plate]
  zhSynonyms: [擋土板]
  definition: Steel plates or boards fixed between spaced piles to hold back the soil as excavation proceeds.
  definitionZh: 隨挖掘裝於各樁之間以擋住泥土的鋼板或木板。
  related: [soldier-pile-wall, pipe-pile-wall]
- en: secant pile wall
  zh: 咬合樁牆
  synonyms: [secant pile]
  zhSynonyms: [咬合樁]
  definition: A largely watertight wall of bored piles that cut into their neighbours.
  definitionZh: 由互相切入的鑽孔樁組成、大致不透水的牆。
  related: [contiguous-bored-pile-wall, diaphragm-wall]
- en: contiguous bored pile wall
  zh: 密排鑽孔樁牆
  synonyms: [bored pile wall, contiguous pile wall]
  zhSynonyms: [鑽孔樁牆]
  mainland: [排桩]
  definition: A retaining wall of bored piles in a row with small gaps between them.
  definitionZh: 由成排而稍有間隙的鑽孔樁組成的擋土牆。
  related: [secant-pile-wall, capping-beam]
- en: diaphragm wall
  zh: 地下連續牆
  synonyms: [D-wall, slurry wall]
  zhSynonyms: [連續牆, 隔牆, 膜壁, 垂直隔牆]
  mainland: [地连墙]
  definition: A reinforced concrete wall cast panel by panel in deep slurry-filled trenches.
  definitionZh: 在注滿泥漿的深槽內逐段澆築而成的鋼筋混凝土牆。
  related: [guide-wall, bentonite-slurry, top-down-construction]
- en: guide wall
  zh: 導牆
  definition: One of a pair of shallow concrete walls that align the grab and support the top of a diaphragm wall trench.
  definitionZh: 為抓斗導向並支撐連續牆槽口的一對淺混凝土牆。
  related: [diaphragm-wall, barrette]
- en: capping beam
  zh: 壓頂樑
  zhSynonyms: [帽樑]
  mainland: [冠梁]
  definition: A beam that ties together the tops of the piles or panels of a retaining wall.
  definitionZh: 把擋土牆各樁或牆段頂部連成一體的樑。
  related: [contiguous-bored-pile-wall, diaphragm-wall]
- en: top-down construction
  zh: 逆作法
  synonyms: [top-down method]
  zhSynonyms: [由上而下建築法, 逆築法]
  definition: Building a basement downward, using each permanent slab to prop the walls while digging beneath it.
  definitionZh: 由上而下建造地庫，以各層永久樓板支撐外牆，再在其下挖掘。
  related: [diaphragm-wall, excavation-and-lateral-support]
- en: bottom-up construction
  zh: 順作法
  synonyms: [bottom-up method]
  zhSynonyms: [由下而上建築法]
  definition: Excavating to full depth under temporary struts, then building the basement upward from its lowest slab.
  definitionZh: 先在臨時支撐下挖至坑底，再由最底層樓板向上建造地庫。
  related: [top-down-construction, strut]
- en: dewatering
  zh: 降低地下水位
  synonyms: [groundwater lowering]
  zhSynonyms: [降水, 抽走地下水, 抽水]
  site: [泵水]
  mainland: [降水, 基坑降水]
  definition: Pumping out groundwater so that an excavation stays dry and stable.
  definitionZh: 抽走地下水，使挖掘坑保持乾爽穩定。
  related: [well-point, drawdown, recharge-well]
- en: well point
  zh: 井點
  mainland: [轻型井点]
  definition: One of a line of small screened pipes joined to a suction pump to lower groundwater.
  definitionZh: 接駁抽水泵以降低地下水位的一排細小濾管之一。
  related: [dewatering, drawdown]
- en: recharge well
  zh: 回灌井
  zhSynonyms: [補水井]
  definition: A well that returns water to the ground outside an excavation to limit settlement.
  definitionZh: 把水回注挖掘範圍外的地層以限制沉降的井。
  related: [dewatering, settlement]
- en: pumping test
  zh: 抽水試驗
  zhSynonyms: [抽水測試]
  definition: Trial pumping before excavation to check the water cut-off and the drawdown outside it.
  definitionZh: 挖掘前試行抽水，以檢查止水效果及坑外水位下降幅度。
  related: [drawdown, grout-curtain]
- en: drawdown
  zh: 水位下降
  synonyms: [groundwater drawdown]
  mainland: [降深]
  definition: The fall in groundwater level caused by pumping or inflow.
  definitionZh: 因抽水或滲入而造成的地下水位降幅。
  related: [dewatering, settlement]
- en: grouting
  zh: 灌漿
  synonyms: [pressure grouting]
  site: [泵漿]
  mainland: [注浆]
  definition: Injecting a fluid that sets into ground, cracks or voids to seal or strengthen them.
  definitionZh: 把會凝固的漿液注入地層、裂縫或空隙，以止水或加固。
  related: [grout, grout-curtain, jet-grouting]
- en: grout curtain
  zh: 灌漿帷幕
  synonyms: [curtain grouting]
  zhSynonyms: [灌漿幕]
  mainland: [止水帷幕]
  definition: A band of grouted ground that cuts off groundwater flow.
  definitionZh: 經灌漿而能截斷地下水流的一道地層。
  related: [grouting, pipe-pile-wall]
- en: tube-a-manchette
  zh: 袖閥管
  abbreviations: [TAM]
  synonyms: [TAM grouting, sleeve pipe]
  zhSynonyms: [袖閥管灌漿]
  definition: A grout pipe with rubber-sleeved ports that lets chosen depths of ground be injected repeatedly.
  definitionZh: 出漿孔外包橡膠套的灌漿管，可在選定深度重複注漿。
  related: [grouting, grout-curtain]
- en: jet grouting
  zh: 高壓噴射灌漿
  zhSynonyms: [噴射灌漿]
  mainland: [高压旋喷桩]
  definition: Cutting and mixing soil with a rotating high-pressure grout jet to form cemented columns.
  definitionZh: 以旋轉的高壓漿流切割及拌和泥土，形成水泥土柱。
  related: [grouting, ground-improvement]
- en: ground improvement
  zh: 土地改良
  synonyms: [ground treatment, soil improvement]
  zhSynonyms: [地基加固, 土質改良]
  mainland: [地基处理]
  definition: Treating weak ground to make it stronger, stiffer or less permeable.
  definitionZh: 處理軟弱地層，以提高強度、剛度或減低滲透性。
  related: [deep-cement-mixing, stone-column, preloading]
- en: deep cement mixing
  zh: 深層水泥拌合
  abbreviations: [DCM]
  zhSynonyms: [深層水泥拌合法]
  mainland: [水泥土搅拌桩]
  definition: Blending cement into soft mud in place to form strong columns, allowing reclamation without dredging.
  definitionZh: 在原位把水泥拌入軟泥以形成堅固柱體，使填海毋須挖走海泥。
  related: [marine-deposit, ground-improvement]
- en: prefabricated vertical drain
  zh: 預製排水帶
  abbreviations: [PVD]
  synonyms: [band drain, wick drain]
  zhSynonyms: [垂直排水帶, 疏水帶]
  mainland: [塑料排水板]
  definition: A filter-wrapped plastic strip pushed into soft clay to speed its consolidation.
  definitionZh: 插入軟黏土以加快固結、外包濾層的塑膠帶。
  related: [consolidation, preloading]
- en: stone column
  zh: 碎石樁
  synonyms: [vibro-replacement]
  definition: A column of compacted stone formed in soft ground to stiffen and drain it.
  definitionZh: 在軟土中形成的壓實碎石柱體，用以加固及排水。
  related: [ground-improvement, vibrocompaction]
- en: vibrocompaction
  zh: 振動壓實
  synonyms: [vibroflotation]
  zhSynonyms: [震動壓實]
  mainland: [振冲密实]
  definition: Densifying loose sand fill with a vibrating probe lowered into it.
  definitionZh: 把振動器沉入鬆散砂填料使其密實。
  related: [dynamic-compaction, ground-improvement]
- en: dynamic compaction
  zh: 強夯
  zhSynonyms: [動力壓實]
  definition: Densifying ground by repeatedly dropping a heavy weight on it.
  definitionZh: 反覆落下重錘使地層密實。
  related: [vibrocompaction, ground-improvement]
- en: preloading
  zh: 預壓
  synonyms: [surcharging]
  zhSynonyms: [預加荷載]
  mainland: [堆载预压]
  definition: Heaping temporary fill on soft ground so that it settles before construction; also jacking load into struts to limit wall movement.
  definitionZh: 在軟土上堆放臨時填料，使其在施工前先行沉降；亦指向支撐預加軸力以限制牆身位移。
  related: [surcharge, prefabricated-vertical-drain]
- en: ground freezing
  zh: 地層凍結法
  zhSynonyms: [凍土法, 凍結法]
  definition: Circulating coolant through pipes to freeze wet ground into a temporary watertight support.
  definitionZh: 以喉管循環冷凍液，把含水地層凍結成臨時的止水支護。
  related: [ground-improvement, grouting]
- en: geotextile
  zh: 土工織物
  synonyms: [filter fabric]
  zhSynonyms: [土工布]
  definition: A permeable synthetic fabric laid in the ground to filter, separate or protect.
  definitionZh: 鋪於土中作過濾、分隔或保護用途的透水合成織物。
  related: [filter-layer, geogrid]
- en: geogrid
  zh: 土工格柵
  zhSynonyms: [土工網格]
  definition: An open polymer grid laid in fill to give it tensile strength.
  definitionZh: 鋪於填土內以提供抗拉能力的聚合物網格。
  related: [reinforced-fill, geotextile]
- en: ground anchor
  zh: 地錨
  synonyms: [tieback, prestressed ground anchor, rock anchor]
  zhSynonyms: [預應力地錨, 錨杆, 錨桿, 岩錨]
  mainland: [锚索]
  definition: A tendon grouted into stable ground and tensioned to hold a wall or structure.
  definitionZh: 灌漿固定於穩定地層並加以張拉、用以拉住牆或結構的鋼索或鋼桿。
  related: [soil-nail, tendon]
- en: slope
  zh: 斜坡
  zhSynonyms: [山坡]
  mainland: [边坡]
  definition: Inclined ground, either natural or formed by cutting or filling.
  definitionZh: 天然形成或經削土、填土造成的傾斜地面。
  related: [cut-slope, fill-slope, slope-stability]
- en: cut slope
  zh: 削土坡
  zhSynonyms: [削坡, 切削斜坡]
  mainland: [挖方边坡]
  definition: A slope formed by excavating into a hillside.
  definitionZh: 開挖山坡而形成的斜坡。
  related: [fill-slope, soil-nail]
- en: fill slope
  zh: 填土坡
  zhSynonyms: [填土斜坡]
  mainland: [填方边坡]
  definition: A slope built of placed soil or rock.
  definitionZh: 以泥土或石料堆填而成的斜坡。
  related: [cut-slope, loose-fill]
- en: rock slope
  zh: 岩坡
  zhSynonyms: [石坡, 岩石斜坡]
  mainland: [岩质边坡]
  definition: A slope in rock, whose stability depends mainly on its joints.
  definitionZh: 由岩石構成的斜坡，穩定性主要取決於節理。
  related: [rock-joint, rock-dowel, rock-mesh]
- en: man-made slope
  zh: 人造斜坡
  mainland: [人工边坡]
  definition: A slope created by cutting or filling, as distinct from natural hillside.
  definitionZh: 經削土或填土造成、有別於天然山坡的斜坡。
  related: [catalogue-of-slopes, natural-terrain]
- en: natural terrain
  zh: 天然山坡
  synonyms: [natural hillside]
  mainland: [自然边坡]
  definition: Hillside that has not been substantially altered by people.
  definitionZh: 未經人為大幅改動的山坡。
  related: [natural-terrain-hazard-study, debris-flow]
- en: slope crest
  zh: 坡頂
  synonyms: [crest]
  definition: The top edge of a slope.
  definitionZh: 斜坡頂部的邊緣。
  related: [slope-toe, tension-crack]
- en: slope toe
  zh: 坡腳
  synonyms: [toe of slope]
  definition: The bottom edge of a slope.
  definitionZh: 斜坡底部的邊緣。
  related: [slope-crest, retaining-wall]
- en: berm
  zh: 坡級
  synonyms: [bench]
  zhSynonyms: [斜坡平台]
  mainland: [马道]
  definition: A level step across a slope for drainage and access; also soil left against an excavation wall to support it.
  definitionZh: 橫過斜坡、供排水及通行的平台；亦指留在挖掘坑牆前作支承的土台。
  related: [slope, slope-maintenance]
- en: slope angle
  zh: 坡度
  synonyms: [slope gradient]
  zhSynonyms: [坡角, 斜度]
  definition: The steepness of a slope measured from the horizontal.
  definitionZh: 由水平面量起的斜坡傾斜程度。
  related: [slope, slope-stability]
- en: slope stability
  zh: 斜坡穩定性
  synonyms: [slope stability analysis]
  mainland: [边坡稳定性]
  definition: The margin of a slope against sliding, expressed as a factor of safety.
  definitionZh: 斜坡抵抗滑動的能力，以安全系數表示。
  related: [slip-surface, factor-of-safety]
- en: slip surface
  zh: 滑動面
  synonyms: [slip circle, failure surface]
  zhSynonyms: [滑裂面]
  definition: The surface along which a mass of ground slides or is assumed to slide.
  definitionZh: 岩土體滑動或假設滑動所沿的面。
  related: [slope-stability, landslide]
- en: landslide
  zh: 山泥傾瀉
  synonyms: [landslip, slope failure]
  zhSynonyms: [塌坡, 山崩, 山坡崩塌, 斜坡崩塌]
  site: [冧山泥, 塌山泥]
  mainland: [滑坡, 山体滑坡]
  definition: The downhill movement of soil or rock, in Hong Kong usually set off by heavy rain.
  definitionZh: 泥土或岩石沿坡下移，在香港多由暴雨觸發。
  related: [debris-flow, landslip-warning]
- en: debris flow
  zh: 泥石流
  synonyms: [channelised debris flow]
  definition: A fast surge of water-laden soil and boulders down a stream course.
  definitionZh: 飽含水分的泥石沿溪澗高速流下。
  related: [landslide, rigid-barrier]
- en: rockfall
  zh: 落石
  synonyms: [boulder fall]
  zhSynonyms: [石崩, 岩崩]
  definition: Blocks of rock falling, bouncing or rolling down a slope.
  definitionZh: 石塊從斜坡墮下、彈跳或滾落。
  related: [rock-mesh, flexible-barrier]
- en: tension crack
  zh: 張裂縫
  zhSynonyms: [拉力裂縫]
  mainland: [拉裂缝]
  definition: An open crack near a slope crest that warns of movement and lets water in.
  definitionZh: 坡頂附近張開的裂縫，是斜坡移動的徵兆，並會讓水滲入。
  related: [slope-crest, landslide]
- en: erosion
  zh: 侵蝕
  synonyms: [soil erosion, washout]
  zhSynonyms: [沖蝕, 水土流失]
  definition: The wearing away of soil by rain and running water.
  definitionZh: 泥土被雨水及流水沖走。
  related: [erosion-control-mat, hydroseeding]
- en: soil nail
  zh: 泥釘
  synonyms: [soil nailing]
  zhSynonyms: [土釘]
  definition: A steel bar grouted into a hole drilled in a slope to reinforce it, without prestress.
  definitionZh: 插入斜坡鑽孔並灌漿以加固斜坡的鋼筋，不施加預應力。
  related: [soil-nail-head, pull-out-test, cut-slope]
- en: soil nail head
  zh: 泥釘頭
  zhSynonyms: [土釘頭]
  definition: The plate, nut and concrete pad that anchor a soil nail at the slope face.
  definitionZh: 在坡面錨定泥釘的鋼板、螺母及混凝土墊。
  related: [soil-nail, shotcrete]
- en: pull-out test
  zh: 拉拔測試
  synonyms: [pull test]
  zhSynonyms: [拉拔試驗, 拔出測試]
  mainland: [抗拔试验]
  definition: Pulling a soil nail, anchor or fixing with a jack to check its hold.
  definitionZh: 以千斤頂拉動泥釘、錨栓或固定件，以檢驗其抓力。
  related: [soil-nail, anchor-bolt]
- en: rock bolt
  zh: 岩栓
  zhSynonyms: [石栓, 岩石錨栓]
  mainland: [岩石锚杆]
  definition: A tensioned bar anchored in a drilled hole to clamp jointed rock together.
  definitionZh: 錨固於鑽孔內並經張拉、把有節理岩體夾緊的鋼桿。
  related: [rock-dowel, rock-slope]
- en: rock dowel
  zh: 石釘
  zhSynonyms: [岩釘]
  definition: An untensioned bar grouted through a rock block to stop it sliding.
  definitionZh: 穿過石塊並灌漿以防其滑動的鋼筋，不經張拉。
  related: [rock-bolt, rock-joint]
- en: rock mesh
  zh: 防石網
  synonyms: [rockfall netting, rock netting]
  zhSynonyms: [護石網]
  mainland: [主动防护网]
  definition: Wire netting fixed over a rock face to hold back small loose blocks.
  definitionZh: 固定於岩面以兜住細小鬆石的鋼絲網。
  related: [rockfall, scaling]
- en: scaling
  zh: 清除鬆石
  synonyms: [rock scaling]
  mainland: [清危]
  definition: Prising loose blocks off a rock face or tunnel roof.
  definitionZh: 撬除岩面或隧道頂部的鬆脫石塊。
  related: [rock-slope, rockfall]
- en: buttress
  zh: 扶壁
  synonyms: [concrete buttress]
  zhSynonyms: [支墩, 扶垛]
  definition: A mass of concrete or masonry built against a wall or overhanging rock to support it.
  definitionZh: 緊靠牆身或懸空岩塊建造以作支承的混凝土或砌石體。
  related: [rock-slope, retaining-wall]
- en: chunam
  zh: 灰泥護面
  synonyms: [chunam plaster]
  zhSynonyms: [灰泥, 灰泥批盪]
  definition: A traditional soil, cement and lime plaster spread on slopes to keep rain out.
  definitionZh: 以泥土、水泥及石灰拌成、鋪於斜坡以防雨水滲入的傳統護面。
  related: [shotcrete, slope-maintenance]
- en: stone pitching
  zh: 砌石護面
  zhSynonyms: [砌石護坡]
  definition: A facing of stones laid closely by hand, usually in mortar, to protect a slope or channel from erosion.
  definitionZh: 以人手緊密鋪砌石塊（通常用砂漿坐砌）而成的護面，防止斜坡或渠道受沖蝕。
  related: [erosion, chunam]
- en: hydroseeding
  zh: 噴草
  zhSynonyms: [噴播草種]
  mainland: [液压喷播]
  definition: Spraying a slurry of seed, mulch and fertiliser to grass a slope.
  definitionZh: 噴灑草種、覆蓋物及肥料的混合漿，使斜坡長草。
  related: [erosion-control-mat, erosion]
- en: erosion control mat
  zh: 防侵蝕網墊
  zhSynonyms: [防沖蝕墊]
  mainland: [三维植被网]
  definition: A mat pinned to a slope to hold the soil while plants take root.
  definitionZh: 釘於坡面、在植物扎根期間固定泥土的網墊。
  related: [hydroseeding, erosion]
- en: raking drain
  zh: 排水斜管
  synonyms: [horizontal drain]
  zhSynonyms: [斜排水管]
  mainland: [仰斜式排水孔]
  definition: A perforated pipe drilled into a slope on a slight rise to drain groundwater.
  definitionZh: 稍微向上鑽入斜坡、用以排走地下水的多孔管。
  related: [weephole, groundwater-table]
- en: weephole
  zh: 疏水孔
  synonyms: [weep hole]
  zhSynonyms: [排水孔, 洩水孔]
  mainland: [泄水孔]
  definition: A small outlet through a wall or slope cover that relieves water pressure behind it.
  definitionZh: 穿過牆身或斜坡護面、用以釋放背後水壓的小孔。
  related: [retaining-wall, filter-layer]
- en: filter layer
  zh: 濾層
  synonyms: [granular filter]
  zhSynonyms: [過濾層]
  mainland: [反滤层]
  definition: Graded stone or fabric that lets water drain while holding soil back.
  definitionZh: 讓水排走而阻止泥土流失的級配石料或織物。
  related: [geotextile, weephole]
- en: flexible barrier
  zh: 柔性防護網
  synonyms: [debris-resisting flexible barrier, rockfall fence]
  zhSynonyms: [柔性泥石壩, 柔性屏障]
  mainland: [被动防护网]
  definition: A steel net on posts and cables that stretches to catch landslide debris or boulders.
  definitionZh: 以支柱及鋼纜承托的鋼網，藉變形攔截泥石或滾石。
  related: [rigid-barrier, rockfall]
- en: rigid barrier
  zh: 剛性泥石壩
  synonyms: [check dam, debris-resisting barrier]
  zhSynonyms: [泥石壩, 剛性屏障]
  mainland: [拦挡坝]
  definition: A concrete wall and basin across a drainage line that stops and stores debris flows.
  definitionZh: 橫跨溪澗、用以攔截及貯存泥石流的混凝土牆及集泥池。
  related: [debris-flow, flexible-barrier]
- en: retaining wall
  zh: 擋土牆
  zhSynonyms: [護土牆]
  mainland: [挡墙]
  chapter: 123Q
  definition: A wall that holds back ground standing higher on one side than the other.
  definitionZh: 擋住一側較高岩土的牆。
  related: [earth-pressure, weephole, gravity-retaining-wall]
- en: gravity retaining wall
  zh: 重力式擋土牆
  synonyms: [gravity wall, mass concrete wall]
  definition: A wall that resists earth pressure by its own weight.
  definitionZh: 靠本身重量抵抗土壓力的牆。
  related: [retaining-wall, gabion]
- en: cantilever retaining wall
  zh: 懸臂式擋土牆
  synonyms: [L-shaped retaining wall]
  zhSynonyms: [L形擋土牆]
  definition: A reinforced concrete stem on a base slab, held steady by the soil resting on the base.
  definitionZh: 由鋼筋混凝土牆身及底板組成、藉底板上泥土重量保持穩定的擋土牆。
  related: [retaining-wall, shear-key]
- en: counterfort retaining wall
  zh: 扶壁式擋土牆
  synonyms: [counterfort wall]
  definition: A tall reinforced concrete wall whose stem is tied to its base by ribs on the soil side.
  definitionZh: 在靠泥一側以肋牆連接牆身與底板的較高鋼筋混凝土擋土牆。
  related: [cantilever-retaining-wall, buttress]
- en: masonry retaining wall
  zh: 砌石擋土牆
  synonyms: [stone wall]
  zhSynonyms: [石砌擋土牆, 石牆]
  mainland: [浆砌石挡墙]
  definition: A gravity wall of stone blocks, common in Hong Kong's older hillside districts.
  definitionZh: 以石塊砌成的重力式牆，常見於香港舊區山坡。
  related: [gravity-retaining-wall, weephole]
- en: gabion
  zh: 石籠
  synonyms: [gabion wall]
  zhSynonyms: [石籠牆]
  mainland: [格宾]
  definition: A wire basket filled with stone, stacked to form a free-draining wall or bank lining.
  definitionZh: 裝滿石塊的鐵絲籠，可疊成透水的擋土牆或護岸。
  related: [gravity-retaining-wall, rockfill]
- en: reinforced fill
  zh: 加筋填土
  synonyms: [reinforced earth, reinforced soil]
  zhSynonyms: [加筋土]
  definition: Compacted fill with layers of strips or grids that let it stand as a wall or steep slope.
  definitionZh: 內鋪多層拉條或格柵、可築成直牆或陡坡的壓實填土。
  related: [geogrid, retaining-wall]
- en: crib wall
  zh: 框格式擋土牆
  zhSynonyms: [格籠牆]
  mainland: [垛式挡土墙]
  definition: A gravity wall of interlocking precast units whose cells are filled with stone.
  definitionZh: 以預製件互扣成框格、內填石料的重力式牆。
  related: [gravity-retaining-wall, gabion]
- en: slope maintenance
  zh: 斜坡維修
  zhSynonyms: [斜坡保養]
  mainland: [边坡养护]
  definition: Regular clearing of drains and repair of slope cover, the duty of the party responsible for the slope.
  definitionZh: 定期清理排水渠及修補斜坡護面，由斜坡的負責一方承擔。
  related: [routine-maintenance-inspection, engineer-inspection-for-maintenance]
- en: slope upgrading works
  zh: 斜坡鞏固工程
  synonyms: [slope stabilisation, slope works]
  zhSynonyms: [斜坡加固工程, 斜坡工程]
  mainland: [边坡加固, 边坡治理]
  definition: Works such as soil nailing, trimming or recompaction that bring a substandard slope up to current safety standards.
  definitionZh: 以打泥釘、削坡或重新壓實等方法，使不合標準的斜坡達到現行安全標準的工程。
  related: [soil-nail, landslip-prevention-and-mitigation-programme]
- en: Catalogue of Slopes
  zh: 斜坡記錄冊
  synonyms: [slope catalogue]
  zhSynonyms: [斜坡紀錄冊]
  definition: The government's register of sizeable man-made slopes and retaining walls in Hong Kong.
  definitionZh: 政府為香港具相當規模的人造斜坡及擋土牆編製的登記冊。
  related: [slope-registration-number, man-made-slope]
- en: Slope Information System
  zh: 斜坡資訊系統
  abbreviations: [SIS]
  definition: The Geotechnical Engineering Office's online database of the registered man-made slopes and retaining walls.
  definitionZh: 土力工程處載列已登記人造斜坡及擋土牆資料的網上資料庫。
  related: [catalogue-of-slopes, slope-registration-number]
- en: slope registration number
  zh: 斜坡登記編號
  synonyms: [feature number, slope number]
  zhSynonyms: [斜坡編號]
  definition: The unique reference of a registered slope or wall, made up of a map sheet, type and serial number.
  definitionZh: 已登記斜坡或擋土牆的獨有編號，由地圖幅號、類別及序號組成。
  related: [catalogue-of-slopes, slope-maintenance-responsibility-information-system]
- en: Landslip Prevention and Mitigation Programme
  zh: 長遠防治山泥傾瀉計劃
  abbreviations: [LPMitP, LPM]
  synonyms: [Landslip Preventive Measures]
  zhSynonyms: [防止山泥傾瀉計劃, 防治山泥傾瀉計劃]
  definition: The government's rolling programme to upgrade its man-made slopes, screen private ones and mitigate natural terrain risk.
  definitionZh: 政府持續鞏固其人造斜坡、篩選研究私人斜坡及緩減天然山坡風險的計劃。
  related: [geotechnical-engineering-office, natural-terrain-hazard-study]
- en: Landslip Warning
  zh: 山泥傾瀉警告
  definition: A warning issued by the Observatory with the Geotechnical Engineering Office when heavy rain makes many landslides likely.
  definitionZh: 大雨很可能引致多宗山泥傾瀉時，由天文台聯同土力工程處發出的警告。
  related: [landslide, geotechnical-engineering-office]
- en: Engineer Inspection for Maintenance
  zh: 工程師維修檢查
  abbreviations: [EI]
  synonyms: [Engineer Inspection]
  definition: A periodic inspection of a slope by a qualified geotechnical engineer, recommended at least every five years.
  definitionZh: 由合資格岩土工程師定期進行的斜坡檢查，建議最少每五年一次。
  related: [routine-maintenance-inspection, slope-maintenance]
- en: Routine Maintenance Inspection
  zh: 例行維修檢查
  abbreviations: [RMI]
  definition: A basic check of a slope for blocked drains and damaged cover, normally made at least once a year.
  definitionZh: 查看斜坡排水渠有否淤塞及護面有否損壞的基本檢查，一般每年最少一次。
  related: [engineer-inspection-for-maintenance, slope-maintenance]
- en: natural terrain hazard study
  zh: 天然山坡災害研究
  abbreviations: [NTHS]
  zhSynonyms: [天然山坡山泥傾瀉風險研究]
  definition: A study of the landslide and boulder hazards that a hillside poses to a site and of the mitigation needed.
  definitionZh: 研究山坡對某地點構成的山泥傾瀉及滾石危險，以及所需的緩減措施。
  related: [natural-terrain, flexible-barrier]
- en: consequence-to-life category
  zh: 人命後果類別
  abbreviations: [CTL]
  definition: A rating of a slope by how likely its failure is to cause death, which sets the safety standard required.
  definitionZh: 按斜坡崩塌引致傷亡的可能性劃分的類別，決定所需的安全標準。
  related: [factor-of-safety, slope-stability]
- en: prescriptive measures
  zh: 習用措施
  definition: Standard, conservative slope improvement works applied from experience without detailed investigation or analysis.
  definitionZh: 按經驗制訂、毋須詳細勘測或分析即可採用的保守標準斜坡改善工程。
  related: [soil-nail, raking-drain]
- en: Slope Maintenance Responsibility Information System
  zh: 斜坡維修責任信息系統
  abbreviations: [SMRIS]
  definition: The Lands Department's public database showing who must maintain each registered slope.
  definitionZh: 地政總署供公眾查閱各已登記斜坡由誰負責維修的資料庫。
  related: [slope-maintenance, slope-registration-number]
- en: geotechnical instrumentation
  zh: 岩土監測儀器
  synonyms: [instrumentation and monitoring, geotechnical monitoring]
  zhSynonyms: [岩土監測]
  mainland: [基坑监测]
  definition: Devices installed to track ground movement, water pressure and the effect of works on neighbouring structures.
  definitionZh: 為監察土地移動、水壓及工程對鄰近結構影響而安裝的儀器。
  related: [piezometer, inclinometer, settlement-marker]
- en: piezometer
  zh: 測壓計
  zhSynonyms: [水壓計]
  mainland: [孔隙水压力计, 渗压计]
  definition: An instrument sealed at a chosen depth to measure pore water pressure.
  definitionZh: 密封於指定深度以量度孔隙水壓力的儀器。
  related: [standpipe, pore-water-pressure]
- en: standpipe
  zh: 水位觀測管
  synonyms: [observation well]
  zhSynonyms: [豎管]
  mainland: [水位管]
  definition: An open slotted tube in a borehole in which the groundwater level is measured.
  definitionZh: 設於鑽孔內、用以量度地下水位的開口有孔管。
  related: [piezometer, groundwater-table]
- en: inclinometer
  zh: 測斜儀
  zhSynonyms: [傾斜儀]
  definition: A probe run down a grooved tube to measure sideways movement of ground or a wall with depth.
  definitionZh: 沿有槽導管放下的探頭，量度地層或牆在不同深度的側向位移。
  related: [diaphragm-wall, geotechnical-instrumentation]
- en: extensometer
  zh: 伸長計
  zhSynonyms: [延伸計]
  mainland: [多点位移计, 引伸计]
  definition: An instrument that measures the change in distance between points in the ground or on a specimen.
  definitionZh: 量度地層內或試件上各點之間距離變化的儀器。
  related: [settlement, geotechnical-instrumentation]
- en: settlement marker
  zh: 沉降監測點
  synonyms: [settlement point, settlement checkpoint]
  zhSynonyms: [沉降標記]
  mainland: [沉降观测点]
  definition: A fixed point on the ground, a building or a utility that is levelled regularly to detect settlement.
  definitionZh: 設於地面、樓宇或公用設施上，定期測量水平以偵測沉降的固定點。
  related: [settlement, alert-alarm-action-levels]
- en: tiltmeter
  zh: 傾斜計
  mainland: [倾角仪]
  definition: An instrument fixed to a structure to measure small changes in its lean.
  definitionZh: 裝於結構上以量度細微傾斜變化的儀器。
  related: [differential-settlement, inclinometer, tilt-marker]
- en: peak particle velocity
  zh: 最高質點速度
  abbreviations: [PPV]
  zhSynonyms: [峰值粒子速度, 質點峰值速度]
  mainland: [质点峰值振动速度]
  definition: The measure of ground vibration, in millimetres per second, used to limit piling and blasting.
  definitionZh: 以每秒毫米表示的地面震動量度值，用以管制打樁及爆破。
  related: [blasting, driven-pile]
- en: tell-tale
  zh: 裂縫監測計
  synonyms: [crack gauge, crack monitor, crackmeter]
  zhSynonyms: [裂縫計, 裂縫監測器]
  definition: A gauge fixed across a crack to show whether it is moving.
  definitionZh: 橫跨裂縫安裝、顯示裂縫有否變動的量具。
  related: [crack, geotechnical-instrumentation]
- en: Alert-Alarm-Action levels
  zh: 三級監測預警指標
  abbreviations: [AAA]
  synonyms: [AAA levels, 3A levels, trigger levels, "alert, alarm and action levels"]
  zhSynonyms: [三級預警指標]
  mainland: [监测报警值]
  definition: Three rising limits for monitoring readings, each calling for a set response, up to suspending the works.
  definitionZh: 為監測讀數訂立的三個遞升限值，每級均有既定應變措施，最高可致停工。
  related: [geotechnical-instrumentation, settlement-marker]
- en: ground
  zh: 地層
  zhSynonyms: [地面]
  definition: The soil and rock beneath a site.
  definitionZh: 地盤之下的泥土及岩石。
  related: [soil, rock, ground-investigation]
- en: monitoring
  zh: 監測
  zhSynonyms: [監察]
  definition: Taking regular readings of movement, water level, vibration or pollution to detect harm early.
  definitionZh: 定期量度位移、水位、震動或污染，以及早發現問題。
  related: [impact-monitoring, deformation-monitoring, baseline-monitoring]
- en: slurry
  zh: 泥漿
  zhSynonyms: [漿液]
  definition: A fluid mix of water with clay or cement, used to support excavations or to carry spoil.
  definitionZh: 水與黏土或水泥的流質混合物，用以支撐挖掘面或運走泥石。
  related: [slurry-tbm, bentonite-slurry]
- en: decomposed granite
  zh: 風化花崗岩
  synonyms: [weathered granite]
  definition: Granite that weathering has weakened towards a sandy soil, found over much of urban Hong Kong.
  definitionZh: 經風化而變弱、趨向砂質泥土的花崗岩，遍布香港市區。
  related: [completely-decomposed-granite, granite]
- en: pore water
  zh: 孔隙水
  definition: Water that fills the spaces between soil particles.
  definitionZh: 充填於泥土顆粒之間空隙的水。
  related: [pore-water-pressure, groundwater]
