- en: trade
  zh: 工種
  synonyms: [craft]
  definition: A branch of construction work with its own skills, such as plastering or plumbing.
  definitionZh: 具備專門技能的建造工作類別，例如批盪或水喉。
  related: [skilled-worker, trade-test, trade-division]
- en: construction worker
  zh: 建造業工人
  synonyms: [worker, site worker, workman]
  zhSynonyms: [建築工人, 地盤工人, 工友]
  site: [地盤佬, 伙記]
  mainland: [建筑工人]
  definition: A person who does physical work on a construction site.
  definitionZh: 在建造工地從事體力或技術工作的人。
  related: [general-worker, skilled-worker, construction-workers-registration-card]
- en: general worker
  zh: 普通工人
  synonyms: [labourer, general labourer, unskilled worker]
  site: [雜工, 什工]
  mainland: [普工, 小工]
  definition: A worker without a registered trade skill who carries, cleans and assists tradespeople.
  definitionZh: 沒有註冊工種技能、負責搬運、清理及協助技工的工人。
  related: [semi-skilled-worker, casual-worker]
- en: skilled worker
  zh: 熟練技工
  synonyms: [tradesman, craftsman, artisan]
  zhSynonyms: [技術工人, 技工]
  site: [大工, 師傅]
  definition: A worker fully competent in a trade, usually shown by passing its trade test.
  definitionZh: 完全掌握某工種技能的工人，通常已通過該工種的技能測試。
  related: [semi-skilled-worker, trade-test]
- en: semi-skilled worker
  zh: 半熟練技工
  zhSynonyms: [中級技工, 半技術工人]
  site: [中工]
  definition: A worker with intermediate skill in a trade, usually shown by an intermediate trade test.
  definitionZh: 具備某工種中級技能的工人，通常已通過中級工藝測試。
  related: [skilled-worker, intermediate-trade-test]
- en: master craftsman
  zh: 師傅
  synonyms: [sifu]
  zhSynonyms: [工匠]
  site: [老師傅, 老行尊]
  definition: An experienced tradesperson who teaches apprentices. The Chinese is also the polite way to address any worker.
  definitionZh: 經驗豐富並傳授技藝的技工；亦是對工友的尊稱。
  related: [apprentice, skilled-worker]
- en: apprentice
  zh: 學徒
  synonyms: [trainee]
  site: [學師, 學師仔, 徒弟]
  definition: A person learning a trade by working under a skilled worker.
  definitionZh: 跟隨熟練技工邊做邊學某工種的人。
  related: [master-craftsman, hong-kong-institute-of-construction]
- en: bar bender and fixer
  zh: 鋼筋屈紮工
  synonyms: [steel fixer, bar bender, rebar fixer, ironworker]
  zhSynonyms: [紮鐵工人, 扎鐵工人, 鋼筋屈扎工]
  site: [紮鐵佬, 扎鐵佬, 紮鐵師傅, 扎鐵師傅]
  mainland: [钢筋工]
  definition: A worker who cuts, bends and ties reinforcement to the drawings.
  definitionZh: 按圖則切割、屈曲及綁紮鋼筋的工人。
  related: [concretor, formwork-carpenter]
- en: concretor
  zh: 混凝土工
  synonyms: [concreter, concrete worker]
  zhSynonyms: [石屎工人]
  site: [石屎佬, 落石屎師傅]
  definition: A worker who places, compacts and finishes fresh concrete.
  definitionZh: 負責澆置、震實及修平新拌混凝土的工人。
  related: [bar-bender-and-fixer, formwork-carpenter]
- en: formwork carpenter
  zh: 木模板工
  synonyms: [shuttering carpenter, formworker]
  zhSynonyms: [模板工人, 釘板工人]
  site: [釘板佬, 釘板師傅]
  mainland: [模板工]
  definition: A worker who builds and strikes timber moulds for concrete.
  definitionZh: 負責裝嵌及拆除混凝土木模板的工人。
  related: [carpenter, concretor]
- en: carpenter
  zh: 木工
  synonyms: [chippy]
  zhSynonyms: [木匠]
  site: [鬥木佬, 鬥木師傅]
  definition: A worker who cuts and fixes timber.
  definitionZh: 負責切割及裝嵌木料的工人。
  related: [joiner, formwork-carpenter]
- en: joiner
  zh: 細木工
  synonyms: [cabinet maker]
  zhSynonyms: [裝修木工, 細木工人]
  site: [幼木師傅]
  definition: A woodworker who makes and installs doors, cabinets and other finished timberwork.
  definitionZh: 製作及安裝門、櫃等精細木器的工人。
  related: [joinery, carpenter]
- en: plasterer
  zh: 批盪工
  zhSynonyms: [批蕩工, 泥水工人]
  site: [泥水佬, 泥水師傅, 批盪佬, 坭水佬, 批盪師傅]
  mainland: [抹灰工]
  definition: A worker who applies plaster, render and screed.
  definitionZh: 負責牆身、天花及地台批盪的工人。
  related: [plaster, wet-trades, tiler]
- en: bricklayer
  zh: 砌磚工
  synonyms: [blocklayer]
  site: [砌磚師傅]
  mainland: [砌筑工, 瓦工]
  definition: A worker who builds walls of bricks or blocks.
  definitionZh: 以磚或砌塊築牆的工人。
  related: [brickwork, wet-trades]
- en: tiler
  zh: 鋪瓦工
  synonyms: [tile layer]
  zhSynonyms: [鋪磚工]
  site: [鋪磚師傅]
  mainland: [镶贴工]
  definition: A worker who cuts and lays wall and floor tiles.
  definitionZh: 切割及鋪貼牆磚和地磚的工人。
  related: [tile, wet-trades]
- en: marble worker
  zh: 雲石工
  synonyms: [stone fixer]
  site: [雲石佬, 雲石師傅]
  mainland: [石材工]
  definition: A worker who cuts, fixes and polishes marble and granite slabs.
  definitionZh: 切割、安裝及打磨雲石和花崗石板的工人。
  related: [marble, stone-cladding]
- en: mason
  zh: 砌石工
  synonyms: [stonemason]
  zhSynonyms: [石匠, 石工]
  definition: A worker who shapes and lays stone for walls and paving.
  definitionZh: 修鑿及砌築石塊以建造牆身和鋪面的工人。
  related: [bricklayer, pointing]
- en: painter and decorator
  zh: 髹漆及裝飾工
  synonyms: [painter, decorator]
  zhSynonyms: [油漆工, 油漆工人]
  site: [油漆佬, 油漆師傅]
  definition: A worker who prepares surfaces and applies paint and wallpaper.
  definitionZh: 處理表面並髹漆及裱貼牆紙的工人。
  related: [paint, skim-coat]
- en: plumber
  zh: 水喉工
  zhSynonyms: [水喉匠]
  site: [水喉佬, 水喉師傅]
  mainland: [水暖工, 管道工]
  definition: A worker who installs and repairs pipes and sanitary fittings in buildings.
  definitionZh: 安裝及修理樓宇喉管和潔具的工人。
  related: [drainlayer, pipelayer]
- en: drainlayer
  zh: 地渠工
  zhSynonyms: [渠務工人]
  site: [渠佬, 渠務師傅]
  definition: A worker who lays underground drains and builds manholes.
  definitionZh: 敷設地下排水渠及建造沙井的工人。
  related: [plumber, pipelayer]
- en: electrician
  zh: 電工
  synonyms: [electrical fitter]
  zhSynonyms: [電器技工, 電氣裝配工, 電業工人]
  site: [電燈佬, 電燈師傅]
  definition: A worker who installs, tests and repairs wiring and electrical equipment.
  definitionZh: 安裝、測試及修理電線和電力設備的工人。
  related: [cable-jointer, air-conditioning-mechanic]
- en: bamboo scaffolder
  zh: 竹棚工
  synonyms: [scaffolder]
  zhSynonyms: [搭棚工人, 棚架工人]
  site: [搭棚佬, 搭棚師傅]
  definition: A worker who erects, alters and dismantles bamboo scaffolds.
  definitionZh: 搭建、更改及拆卸竹棚架的工人。
  related: [metal-scaffolder, lo-pan]
- en: metal scaffolder
  zh: 金屬棚架工
  site: [鐵棚師傅]
  mainland: [架子工]
  definition: A worker who erects and dismantles tubular or system scaffolds.
  definitionZh: 搭建及拆卸金屬通架或組件式棚架的工人。
  related: [bamboo-scaffolder, rigger]
- en: metal worker
  zh: 金屬工
  synonyms: [metalsmith]
  zhSynonyms: [鐵器工人]
  site: [鐵器佬, 鐵器師傅]
  definition: A worker who makes and fixes railings, gates and other light metalwork.
  definitionZh: 製作及安裝欄杆、閘及其他輕型金屬製品的工人。
  related: [welder, metal-gate]
- en: welder
  zh: 焊接工
  synonyms: [general welder]
  zhSynonyms: [燒焊工人, 普通焊接工]
  site: [燒焊佬, 燒焊師傅]
  mainland: [焊工]
  definition: A worker who joins or cuts metal with an electric arc or gas flame.
  definitionZh: 以電弧或氣體火焰焊接或切割金屬的工人。
  related: [metal-worker, structural-steel-erector]
- en: structural steel erector
  zh: 結構鋼架工
  synonyms: [steel erector]
  mainland: [钢结构安装工]
  definition: A worker who positions and bolts together steel frames.
  definitionZh: 把鋼結構構件就位並以螺栓連接的工人。
  related: [welder, rigger]
- en: rigger
  zh: 索具工
  synonyms: [slinger]
  zhSynonyms: [吊索工]
  site: [埋碼員, 叻㗎]
  mainland: [司索工]
  definition: A worker who selects lifting gear and attaches loads to a crane.
  definitionZh: 選用吊具並把負荷物繫上起重機的工人。
  related: [crane-operator, lifting-point]
- en: glazier
  zh: 玻璃工
  site: [玻璃佬, 玻璃師傅]
  definition: A worker who cuts and installs glass.
  definitionZh: 切割及安裝玻璃的工人。
  related: [glazing, window-frame-installer]
- en: window frame installer
  zh: 窗框工
  synonyms: [window installer]
  site: [鋁窗佬, 鋁窗師傅]
  mainland: [门窗安装工]
  definition: A worker who fixes and seals window frames and sashes.
  definitionZh: 安裝窗框及窗扇並填封縫隙的工人。
  related: [aluminium-window, glazier]
- en: curtain wall installer
  zh: 幕牆工
  site: [幕牆師傅]
  mainland: [幕墙安装工]
  definition: A worker who fixes curtain wall brackets, frames and panels.
  definitionZh: 安裝幕牆支架、框架及面板的工人。
  related: [curtain-wall, glazier]
- en: waterproofing worker
  zh: 防水工
  synonyms: [waterproofer]
  site: [防水師傅]
  definition: A worker who prepares surfaces and applies waterproof membranes.
  definitionZh: 處理表面及鋪設防水層的工人。
  related: [waterproofing, ponding-test]
- en: floor layer
  zh: 鋪地板工
  site: [地板師傅]
  definition: A worker who lays timber, vinyl and similar floor coverings.
  definitionZh: 鋪設木地板、膠地板及類似地面物料的工人。
  related: [timber-flooring, vinyl-flooring]
- en: false ceiling installer
  zh: 假天花工
  synonyms: [ceiling fixer]
  site: [天花師傅]
  mainland: [吊顶工]
  definition: A worker who hangs ceiling grids and fits their panels.
  definitionZh: 吊裝天花骨架及安裝天花板的工人。
  related: [false-ceiling, ceiling-tile]
- en: leveller
  zh: 平水工
  synonyms: [setting-out worker]
  site: [平水佬, 平水師傅, 墨斗師傅]
  mainland: [放线工]
  definition: A worker who marks the lines and levels to which other trades build.
  definitionZh: 彈出墨線及水平標記、供其他工種依循施工的工人。
  related: [chainman, grid-line]
- en: chainman
  zh: 丈量員
  synonyms: [survey assistant]
  zhSynonyms: [測量助理]
  mainland: [测工]
  definition: A surveyor's assistant who holds the staff, prism or tape.
  definitionZh: 協助測量員持標尺、稜鏡或拉尺的人員。
  related: [leveller, site-engineer]
- en: plant operator
  zh: 機械設備操作工
  synonyms: [machine operator, plant and equipment operator]
  zhSynonyms: [機械操作員]
  site: [機手]
  definition: A worker trained to drive or control construction machinery.
  definitionZh: 受過訓練、負責駕駛或操控建造機械的工人。
  related: [crane-operator, excavator-operator]
- en: crane operator
  zh: 起重機操作員
  synonyms: [crane driver, tower crane operator]
  site: [天秤手, 吊機手]
  mainland: [起重机司机, 塔吊司机]
  definition: A certificated worker who controls a crane.
  definitionZh: 持有證書、負責操控起重機的工人。
  related: [rigger, plant-operator]
- en: excavator operator
  zh: 挖掘機操作員
  synonyms: [backhoe operator]
  site: [挖泥機手]
  mainland: [挖掘机司机]
  definition: A certificated worker who digs and loads with an excavator.
  definitionZh: 持有證書、操作挖掘機進行挖掘及裝載的工人。
  related: [plant-operator, truck-driver]
- en: plant mechanic
  zh: 建造機械技工
  synonyms: [construction plant mechanic, fitter]
  site: [機械師傅]
  mainland: [机修工]
  definition: A worker who services and repairs construction machinery.
  definitionZh: 保養及修理建造機械的工人。
  related: [plant-operator, welder]
- en: truck driver
  zh: 貨車司機
  synonyms: [lorry driver]
  zhSynonyms: [重型車輛駕駛員]
  mainland: [卡车司机]
  definition: A driver who hauls materials, plant or spoil to and from a site.
  definitionZh: 駕車運送物料、機械或泥頭進出工地的司機。
  related: [material-delivery, debris-removal]
- en: piling operative
  zh: 打樁工
  synonyms: [piling worker]
  site: [打樁佬]
  mainland: [桩机工]
  definition: A worker who sets up and attends piling rigs.
  definitionZh: 架設打樁機械並配合其運作的工人。
  related: [driller, plant-operator]
- en: driller
  zh: 鑽探工
  synonyms: [ground investigation operator]
  zhSynonyms: [鑽井工, 岩土勘探工]
  site: [鑽探師傅]
  definition: A worker who operates a drilling rig to sink holes and recover samples.
  definitionZh: 操作鑽機鑽孔及取樣的工人。
  related: [piling-operative, grouting-worker]
- en: demolition worker
  zh: 拆卸工
  zhSynonyms: [清拆工人]
  site: [拆樓佬]
  mainland: [拆除工]
  definition: A worker who takes down buildings or unauthorised structures.
  definitionZh: 拆卸建築物或僭建物的工人。
  related: [hacking, debris-removal]
- en: asphalter
  zh: 瀝青工
  synonyms: [asphalt worker]
  site: [蠟青佬]
  definition: A worker who spreads and compacts asphalt on roads or roofs.
  definitionZh: 在道路或屋面鋪設及壓實瀝青的工人。
  related: [plant-operator, waterproofing-worker]
- en: pipelayer
  zh: 敷喉管工
  mainland: [管道工]
  definition: A worker who lays and joints water mains.
  definitionZh: 敷設及接駁輸水管的工人。
  related: [drainlayer, plumber]
- en: tunnel worker
  zh: 隧道工
  synonyms: [tunneller, miner]
  definition: A worker who excavates and supports tunnels.
  definitionZh: 負責開挖及支護隧道的工人。
  related: [shotfirer, grouting-worker]
- en: shotfirer
  zh: 爆石工
  synonyms: [blaster]
  zhSynonyms: [引爆手]
  site: [炮王]
  mainland: [爆破员]
  definition: A certificated person who loads and fires explosive charges.
  definitionZh: 持有證書、負責裝填及引爆炸藥的人。
  related: [tunnel-worker, driller]
- en: diver
  zh: 潛水員
  synonyms: [commercial diver]
  site: [蛙人]
  definition: A worker who inspects, builds or repairs under water.
  definitionZh: 在水下進行檢查、建造或維修的工人。
  related: [welder, skilled-worker]
- en: lift mechanic
  zh: 升降機技工
  synonyms: [lift technician]
  site: [𨋢佬, 整𨋢師傅]
  mainland: [电梯安装维修工]
  definition: A worker who installs, adjusts and maintains lifts.
  definitionZh: 安裝、調校及保養升降機的工人。
  related: [electrician, lift-lobby]
- en: air-conditioning mechanic
  zh: 空調製冷設備技工
  synonyms: [refrigeration mechanic, AC technician]
  zhSynonyms: [冷氣技工]
  site: [冷氣佬, 冷氣師傅]
  mainland: [制冷工]
  definition: A worker who installs and services cooling and ventilation equipment.
  definitionZh: 安裝及維修製冷和通風設備的工人。
  related: [electrician, air-conditioner-platform]
- en: fire service mechanic
  zh: 消防設備技工
  synonyms: [fire services fitter]
  site: [消防師傅]
  definition: A worker who installs and maintains fire-fighting pipework and alarm systems.
  definitionZh: 安裝及保養消防喉管和警報系統的工人。
  related: [plumber, electrician]
- en: cable jointer
  zh: 強電流電纜接駁技工
  zhSynonyms: [電纜接駁技工]
  mainland: [电缆工]
  definition: A worker who joins and terminates power cables.
  definitionZh: 負責電力電纜接駁及終端處理的工人。
  related: [electrician, skilled-worker]
- en: gas installer
  zh: 氣體裝置技工
  synonyms: [gas fitter]
  site: [煤氣師傅]
  mainland: [燃气安装工]
  definition: A worker who installs and tests gas pipes and appliances.
  definitionZh: 安裝及測試氣體喉管和用具的工人。
  related: [plumber, skilled-worker]
- en: grouting worker
  zh: 灌漿工
  mainland: [注浆工]
  definition: A worker who mixes grout and pumps it into ground or voids.
  definitionZh: 拌製漿液並把它泵入地層或空隙的工人。
  related: [driller, tunnel-worker]
- en: concrete repairer
  zh: 混凝土修補工
  site: [補石屎師傅]
  definition: A worker who removes spalled concrete, treats the bars and patches the area.
  definitionZh: 鑿除剝落混凝土、處理鋼筋並修補該處的工人。
  related: [hacking, concretor]
- en: watchman
  zh: 看守員
  synonyms: [security guard]
  zhSynonyms: [保安員]
  site: [看更, 實Q]
  mainland: [门卫]
  definition: A person who guards a site and controls its gate.
  definitionZh: 看守工地及管制閘口出入的人。
  related: [guard-house, site-pass]
- en: storekeeper
  zh: 倉務員
  synonyms: [storeman]
  site: [管倉]
  mainland: [仓管员, 材料员]
  definition: A person who receives, records and issues materials and tools.
  definitionZh: 負責接收、記錄及發放物料和工具的人。
  related: [storage-area, material-delivery]
- en: wet trades
  zh: 泥水工程
  synonyms: [wet trade]
  site: [泥水, 坭水]
  mainland: [泥瓦工程, 湿作业]
  definition: The trades that work with mortar, chiefly bricklaying, plastering and tiling.
  definitionZh: 使用砂漿的工種，主要為砌磚、批盪及鋪瓦。
  related: [plasterer, bricklayer, tiler]
- en: gang
  zh: 工作小隊
  synonyms: [crew, work gang]
  zhSynonyms: [工隊]
  mainland: [班组]
  definition: A team of workers of one trade under one leader.
  definitionZh: 由一名領班帶領的同一工種工人小隊。
  related: [ganger, labour-only-subcontractor]
- en: ganger
  zh: 工頭
  synonyms: [gang leader, chargehand]
  zhSynonyms: [領班]
  site: [蛇頭]
  mainland: [班组长]
  definition: The working leader of a gang, who allocates tasks and often recruits its members.
  definitionZh: 親身參與工作的小隊領班，負責分派工作，亦常負責招募工人。
  related: [gang, foreman]
- en: foreman
  zh: 管工
  synonyms: [site foreman, site supervisor]
  zhSynonyms: [地盤管工]
  site: [科文]
  mainland: [工长, 施工员]
  definition: A contractor's front-line supervisor who directs the daily work of an area or trade.
  definitionZh: 承建商的前線監督人員，指揮某區域或工種的日常工作。
  related: [general-foreman, ganger, site-agent]
- en: general foreman
  zh: 總管工
  abbreviations: [GF]
  synonyms: [chief foreman]
  site: [大科文, 總科文]
  definition: The senior foreman who coordinates all trades and foremen on a site.
  definitionZh: 統籌工地各工種及管工的資深管工。
  related: [foreman, site-agent]
- en: site agent
  zh: 地盤總管
  synonyms: [site manager]
  zhSynonyms: [工地總管, 地盤代表, 地盤經理]
  site: [老總, 總管]
  mainland: [现场经理]
  definition: The contractor's full-time representative in charge of a site.
  definitionZh: 承建商派駐並全職主管工地的代表。
  related: [project-manager, general-foreman]
- en: project manager
  zh: 項目經理
  abbreviations: [PM]
  zhSynonyms: [工程項目經理, 工程經理]
  definition: The person responsible for a project's time, cost and quality. Under NEC contracts the title denotes the client's contract administrator.
  definitionZh: 負責項目進度、成本及質量的人；在新工程合約中則指代表委託人管理合約的一方。
  related: [project-director, site-agent]
- en: project director
  zh: 項目總監
  abbreviations: [PD]
  definition: A senior executive who oversees one or more projects and their managers.
  definitionZh: 督導一個或多個項目及其經理的高層人員。
  related: [project-manager, contracts-manager]
- en: construction manager
  zh: 建造經理
  zhSynonyms: [施工經理]
  mainland: [生产经理]
  definition: A manager responsible for methods, resources and progress on site.
  definitionZh: 負責工地施工方法、資源及進度的經理。
  related: [project-manager, site-agent]
- en: contracts manager
  zh: 合約經理
  synonyms: [contract manager]
  mainland: [合同经理]
  definition: A contractor's manager responsible for delivering several contracts.
  definitionZh: 承建商內負責履行多份合約的經理。
  related: [project-director, site-agent]
- en: site engineer
  zh: 地盤工程師
  zhSynonyms: [工地工程師]
  mainland: [现场工程师]
  definition: A contractor's engineer who handles technical matters, checks and records on site.
  definitionZh: 承建商派駐工地、處理技術事宜、檢查及記錄的工程師。
  related: [site-agent, graduate-engineer]
- en: resident site staff
  zh: 駐工地人員
  abbreviations: [RSS]
  zhSynonyms: [駐地盤人員]
  mainland: [驻场监理人员]
  definition: The team that a consultant employs on site to supervise the contractor's work.
  definitionZh: 顧問公司聘用、駐守工地監督承建商施工的團隊。
  related: [resident-engineer, inspector-of-works, works-supervisor]
- en: resident engineer
  zh: 駐工地工程師
  abbreviations: [RE]
  zhSynonyms: [駐地盤工程師]
  mainland: [驻地监理工程师]
  definition: An engineer based on site to supervise the works for the client or consultant.
  definitionZh: 代表委託人或顧問駐守工地監督工程的工程師。
  related: [resident-site-staff, senior-resident-engineer]
- en: chief resident engineer
  zh: 駐工地總工程師
  abbreviations: [CRE]
  zhSynonyms: [總駐地盤工程師]
  mainland: [总监理工程师]
  definition: A resident engineer of chief rank who leads the site supervision team of a large project.
  definitionZh: 領導大型項目工地監督團隊的總工程師級駐工地人員。
  related: [senior-resident-engineer, resident-site-staff]
- en: senior resident engineer
  zh: 駐工地高級工程師
  abbreviations: [SRE]
  zhSynonyms: [高級駐地盤工程師]
  definition: A resident engineer who leads the supervision of a contract or a major section.
  definitionZh: 主管一份合約或主要工段監督工作的駐工地工程師。
  related: [chief-resident-engineer, resident-engineer]
- en: assistant resident engineer
  zh: 駐工地助理工程師
  abbreviations: [ARE]
  zhSynonyms: [助理駐地盤工程師]
  definition: A junior engineer who helps the resident engineer with checks and records.
  definitionZh: 協助駐工地工程師進行檢查及記錄的初級工程師。
  related: [resident-engineer, graduate-engineer]
- en: clerk of works
  zh: 工程監督
  abbreviations: [COW]
  mainland: [监理员]
  definition: The client's site inspector of materials and workmanship on a building project.
  definitionZh: 在建築項目中代表委託人檢查物料及手工的駐工地人員。
  related: [inspector-of-works, works-supervisor]
- en: inspector of works
  zh: 工程督察
  abbreviations: [IOW]
  site: [幫辦]
  definition: The client's site inspector on civil engineering works, who leads the works supervisors.
  definitionZh: 在土木工程中代表委託人檢查施工並帶領監工的人員。
  related: [works-supervisor, resident-engineer]
- en: works supervisor
  zh: 監工
  abbreviations: [WS]
  mainland: [监理员]
  definition: A junior member of the client's site staff who watches and records daily work.
  definitionZh: 委託人一方的初級工地人員，負責監察及記錄每日施工。
  related: [inspector-of-works, clerk-of-works]
- en: building services inspector
  zh: 屋宇裝備督察
  abbreviations: [BSI]
  definition: The client's site inspector of electrical and mechanical installations.
  definitionZh: 代表委託人在工地檢查機電裝置的人員。
  related: [clerk-of-works, building-services-engineer]
- en: building services coordinator
  zh: 屋宇裝備統籌員
  synonyms: [E&M coordinator, BS coordinator, MEP coordinator]
  zhSynonyms: [機電統籌員]
  definition: A main contractor's staff member who coordinates services installations with the building work.
  definitionZh: 總承建商內負責協調機電安裝與建築工程的人員。
  related: [builders-work, building-services-engineer]
- en: planning engineer
  zh: 策劃工程師
  synonyms: [scheduler, project planner]
  mainland: [计划工程师]
  definition: An engineer who prepares and updates the construction programme.
  definitionZh: 編製及更新施工進度計劃的工程師。
  related: [project-manager, 4d-modelling]
- en: quality manager
  zh: 品質經理
  synonyms: [QA manager, QA/QC manager]
  zhSynonyms: [質量經理]
  definition: The person who runs a project's quality system, inspections and audits.
  definitionZh: 負責項目品質制度、檢查及審核的人。
  related: [workmanship, request-for-inspection]
- en: labour relations officer
  zh: 勞資關係主任
  abbreviations: [LRO]
  definition: An officer on a public works site who checks wage and attendance records and takes workers' complaints.
  definitionZh: 在工務工程工地查核工資及出勤紀錄，並處理工人投訴的人員。
  related: [wage-arrears, attendance-record]
- en: labour officer
  zh: 勞工主任
  mainland: [劳资专管员]
  definition: A person who handles workers' employment records and labour matters for a contractor. It is also a Labour Department grade.
  definitionZh: 為承建商處理工人僱傭紀錄及勞工事務的人；亦是勞工處的職系名稱。
  related: [labour-relations-officer, attendance-record]
- en: site clerk
  zh: 地盤文員
  zhSynonyms: [工地文員]
  definition: A clerk who handles the paperwork of a site office.
  definitionZh: 處理地盤寫字樓文書工作的文員。
  related: [document-controller, site-office]
- en: document controller
  zh: 文件管理員
  abbreviations: [DC]
  mainland: [资料员]
  definition: The person who registers, distributes and files drawings and correspondence.
  definitionZh: 負責登記、分發及存檔圖則和函件的人。
  related: [revision, common-data-environment]
- en: draughtsman
  zh: 繪圖員
  synonyms: [draftsman, drafter, draughtsperson]
  mainland: [制图员]
  definition: A technician who prepares drawings for designers.
  definitionZh: 為設計人員繪製圖則的技術員。
  related: [computer-aided-design, bim-modeller]
- en: technical officer
  zh: 技術主任
  abbreviations: [TO]
  definition: A technical-grade officer who supports professionals with drawings, calculations and records.
  definitionZh: 協助專業人員處理圖則、計算及紀錄的技術職系人員。
  related: [draughtsman, works-supervisor]
- en: graduate engineer
  zh: 見習工程師
  abbreviations: [GE]
  zhSynonyms: [畢業工程師]
  definition: A recent graduate in supervised training towards professional qualification.
  definitionZh: 在指導下受訓以考取專業資格的工程畢業生。
  related: [scheme-a-training, professional-assessment]
- en: property manager
  zh: 物業經理
  synonyms: [estate manager, building manager]
  zhSynonyms: [物業管理人]
  definition: A person who runs and maintains an occupied building for its owners.
  definitionZh: 代表業主管理及保養已入伙樓宇的人。
  related: [facility-management, renovation]
- en: architect
  zh: 建築師
  site: [則師, 畫則師]
  chapter: 123
  definition: A professional who designs buildings and often leads the consultant team.
  definitionZh: 設計建築物並經常領導顧問團隊的專業人士。
  related: [registered-architect, hong-kong-institute-of-architects]
- en: registered architect
  zh: 註冊建築師
  abbreviations: [RA]
  chapter: 123
  definition: An architect on the register kept by the Architects Registration Board.
  definitionZh: 名列建築師註冊管理局註冊紀錄冊的建築師。
  related: [architect, hong-kong-institute-of-architects]
- en: landscape architect
  zh: 園境師
  zhSynonyms: [園境建築師]
  mainland: [景观设计师]
  definition: A professional who designs outdoor spaces and planting.
  definitionZh: 設計戶外空間及種植的專業人士。
  related: [architect, planter]
- en: interior designer
  zh: 室內設計師
  definition: A designer of the layout, finishes and furnishing of interiors.
  definitionZh: 設計室內布局、飾面及陳設的設計師。
  related: [interior-design, fitting-out]
- en: engineer
  zh: 工程師
  abbreviations: [Ir]
  definition: A professional who applies science to design or supervise works. In traditional civil contracts the title denotes the contract administrator.
  definitionZh: 運用科學知識設計或監督工程的專業人士；在傳統土木工程合約中亦指合約管理人。
  related: [registered-professional-engineer, hong-kong-institution-of-engineers]
- en: civil engineer
  zh: 土木工程師
  definition: An engineer of roads, bridges, drainage, ports and other infrastructure.
  definitionZh: 從事道路、橋樑、渠務、海港等基建工程的工程師。
  related: [structural-engineer, geotechnical-engineer]
- en: structural engineer
  zh: 結構工程師
  abbreviations: [SE]
  definition: An engineer who designs structures to carry their loads safely.
  definitionZh: 設計結構使其安全承受荷載的工程師。
  related: [civil-engineer, registered-professional-engineer]
- en: geotechnical engineer
  zh: 岩土工程師
  zhSynonyms: [土力工程師]
  definition: An engineer specialising in slopes, foundations and excavations.
  definitionZh: 專門處理斜坡、地基及挖掘工程的工程師。
  related: [civil-engineer, structural-engineer]
- en: building services engineer
  zh: 屋宇裝備工程師
  abbreviations: [BSE]
  synonyms: [MEP engineer, E&M engineer]
  zhSynonyms: [屋宇設備工程師, 機電工程師]
  definition: An engineer of a building's electrical, air-conditioning, plumbing and fire systems.
  definitionZh: 負責樓宇電力、空調、給排水及消防系統的工程師。
  related: [building-services-coordinator, building-services-inspector]
- en: building surveyor
  zh: 建築測量師
  abbreviations: [BS]
  zhSynonyms: [屋宇測量師]
  definition: A professional in building control, condition surveys, maintenance and alterations.
  definitionZh: 專長於建築物管制、狀況勘測、保養及改建的專業人士。
  related: [hong-kong-institute-of-surveyors, architect]
- en: facade consultant
  zh: 幕牆顧問
  synonyms: [facade engineer, curtain wall consultant]
  zhSynonyms: [外牆顧問]
  definition: A specialist who designs and reviews curtain walls and cladding.
  definitionZh: 設計及審核幕牆和覆蓋層的專家。
  related: [curtain-wall, consultant]
- en: consultant
  zh: 顧問
  synonyms: [consulting engineer, consultancy]
  zhSynonyms: [顧問公司, 工程顧問]
  mainland: [咨询单位]
  definition: A firm or person engaged to design, advise on or supervise a project.
  definitionZh: 受聘為項目提供設計、意見或監督的公司或個人。
  related: [architect, resident-site-staff]
- en: developer
  zh: 發展商
  synonyms: [property developer]
  zhSynonyms: [地產發展商, 地產商, 發展者]
  mainland: [开发商, 建设单位]
  definition: A company that acquires land and finances building on it for sale or lease.
  definitionZh: 取得土地並出資興建物業以供出售或出租的公司。
  related: [consultant, show-flat]
- en: registered professional engineer
  zh: 註冊專業工程師
  abbreviations: [RPE]
  chapter: 409
  definition: An engineer registered in a stated discipline with the Engineers Registration Board.
  definitionZh: 按指定界別在工程師註冊管理局註冊的工程師。
  related: [engineer, hong-kong-institution-of-engineers]
- en: chartered engineer
  zh: 特許工程師
  abbreviations: [CEng]
  definition: An engineer holding the chartered title of the United Kingdom's Engineering Council.
  definitionZh: 持有英國工程委員會特許資格的工程師。
  related: [registered-professional-engineer, professional-assessment]
- en: Hong Kong Institution of Engineers
  zh: 香港工程師學會
  abbreviations: [HKIE]
  chapter: 618
  definition: The professional body that sets standards for and qualifies engineers in Hong Kong.
  definitionZh: 為香港工程師訂立標準及評審資格的專業團體。
  related: [scheme-a-training, registered-professional-engineer]
- en: Hong Kong Institute of Architects
  zh: 香港建築師學會
  abbreviations: [HKIA]
  definition: The professional body for architects in Hong Kong.
  definitionZh: 香港建築師的專業團體。
  related: [architect, registered-architect]
- en: Hong Kong Institute of Surveyors
  zh: 香港測量師學會
  abbreviations: [HKIS]
  definition: The professional body for building, quantity, land and other surveyors in Hong Kong.
  definitionZh: 香港建築測量、工料測量、土地測量等測量師的專業團體。
  related: [building-surveyor, professional-assessment]
- en: Hong Kong Construction Association
  zh: 香港建造商會
  abbreviations: [HKCA]
  definition: The trade association of Hong Kong building and civil engineering contractors.
  definitionZh: 代表香港建築及土木工程承建商的商會。
  related: [construction-industry-council, trade-union]
- en: Construction Industry Council
  zh: 建造業議會
  abbreviations: [CIC]
  definition: The statutory body that coordinates the industry, trains and registers workers, and is funded by a levy on works.
  definitionZh: 協調建造業、培訓及註冊工人的法定機構，經費來自工程徵款。
  related: [hong-kong-institute-of-construction, construction-workers-registration-ordinance]
- en: Hong Kong Institute of Construction
  zh: 香港建造學院
  abbreviations: [HKIC]
  definition: The Construction Industry Council's training institute for workers and supervisors.
  definitionZh: 建造業議會轄下培訓工人及監工的院校。
  related: [construction-industry-council, apprentice]
- en: Architectural Services Department
  zh: 建築署
  abbreviations: [ArchSD, ASD]
  definition: The government department that designs, builds and maintains public buildings other than public housing.
  definitionZh: 負責設計、興建及保養公營房屋以外公共建築物的政府部門。
  related: [development-bureau, clerk-of-works]
- en: Development Bureau
  zh: 發展局
  abbreviations: [DEVB]
  definition: The policy bureau for public works, planning, lands and buildings.
  definitionZh: 掌管工務、規劃、地政及屋宇政策的決策局。
  related: [architectural-services-department, construction-2-0]
- en: continuing professional development
  zh: 持續專業發展
  abbreviations: [CPD]
  zhSynonyms: [持續專業進修]
  mainland: [继续教育]
  definition: The ongoing learning that professional bodies require of their members.
  definitionZh: 專業團體要求會員持續進行的進修。
  related: [professional-assessment, hong-kong-institution-of-engineers]
- en: Scheme A training
  zh: 工程畢業生培訓計劃
  synonyms: [Scheme A]
  definition: The Hong Kong Institution of Engineers' structured training for graduates with approved employers.
  definitionZh: 香港工程師學會透過認可僱主為畢業生提供的有系統培訓。
  related: [graduate-engineer, professional-assessment]
- en: professional assessment
  zh: 專業評核
  abbreviations: [APC]
  synonyms: [assessment of professional competence, professional review]
  zhSynonyms: [專業評核試]
  site: [考牌]
  definition: The examination or interview by which a candidate gains full membership of a professional body.
  definitionZh: 考生為成為專業團體正式會員而接受的考試或面試。
  related: [scheme-a-training, continuing-professional-development]
- en: construction site
  zh: 建造工地
  synonyms: [site, building site, works site]
  zhSynonyms: [建築地盤, 工地]
  site: [地盤]
  mainland: [施工现场]
  chapter: 583
  definition: A place where building or civil engineering work is carried out.
  definitionZh: 進行建築或土木工程的地方。
  related: [site-office, construction-worker]
- en: site office
  zh: 工地辦公室
  zhSynonyms: [地盤辦事處]
  site: [地盤寫字樓, 寫字樓]
  mainland: [项目部]
  definition: Temporary offices on a site for the contractor and supervising staff.
  definitionZh: 設於工地、供承建商及監督人員使用的臨時辦公室。
  related: [construction-site, site-clerk]
- en: site meeting
  zh: 工地會議
  synonyms: [progress meeting]
  zhSynonyms: [地盤會議, 進度會議]
  mainland: [工地例会]
  definition: A regular minuted meeting to review progress and resolve problems.
  definitionZh: 定期舉行並作紀錄、以檢討進度及解決問題的會議。
  related: [site-walk, site-diary]
- en: site diary
  zh: 工地日誌
  synonyms: [daily report, site log]
  zhSynonyms: [地盤日誌, 地盤日記]
  mainland: [施工日志]
  definition: The daily record of weather, labour, plant, work done and events.
  definitionZh: 每日記載天氣、人手、機械、已做工作及事件的紀錄。
  related: [progress-photo, attendance-record]
- en: site inspection
  zh: 實地視察
  synonyms: [site visit]
  zhSynonyms: [工地視察, 地盤巡查]
  site: [睇地盤]
  mainland: [现场检查]
  definition: A visit to check the condition of a site or the work on it.
  definitionZh: 到工地查看現場狀況或工程情況。
  related: [site-walk, request-for-inspection]
- en: site walk
  zh: 工地巡視
  synonyms: [joint site walk]
  site: [行地盤, 巡地盤]
  mainland: [现场巡查]
  definition: A routine tour of the site by managers to see progress, quality and safety.
  definitionZh: 管理人員例行巡視工地，了解進度、質量及安全情況。
  related: [site-inspection, site-meeting]
- en: mobilisation
  zh: 進場準備
  synonyms: [mobilization, site set-up]
  zhSynonyms: [動員]
  site: [入場]
  mainland: [进场]
  definition: Bringing people, plant and facilities to a site to begin work.
  definitionZh: 把人手、機械及設施運到工地以展開工程。
  related: [demobilisation, site-office]
- en: demobilisation
  zh: 撤場
  synonyms: [demobilization]
  site: [離場]
  mainland: [退场]
  definition: Removing people, plant and temporary facilities when work ends.
  definitionZh: 工程完結時撤走人手、機械及臨時設施。
  related: [mobilisation, final-cleaning]
- en: ground-breaking ceremony
  zh: 動土儀式
  synonyms: [ground-breaking]
  zhSynonyms: [動土禮, 動工典禮]
  mainland: [开工仪式]
  definition: A ceremony marking the start of construction.
  definitionZh: 標誌工程展開的儀式。
  related: [topping-out, lo-pan]
- en: topping out
  zh: 平頂
  synonyms: [topping-out ceremony]
  zhSynonyms: [平頂儀式, 封頂]
  definition: Completion of the highest part of a building's structure, often marked by a ceremony.
  definitionZh: 建築物結構最高部分完成，通常會舉行儀式慶祝。
  related: [ground-breaking-ceremony, flat-roof]
- en: Lo Pan
  zh: 魯班
  synonyms: [Lu Ban]
  zhSynonyms: [魯班先師]
  definition: The patron of Chinese builders, whose festival falls on the thirteenth day of the sixth lunar month.
  definitionZh: 建造行業的祖師，其誕辰為農曆六月十三日。
  related: [master-craftsman, ground-breaking-ceremony]
- en: hacking
  zh: 打鑿
  synonyms: [hacking off, chipping, breaking out, concrete breaking]
  zhSynonyms: [鑿除]
  site: [打石屎, 打拆]
  mainland: [剔凿, 破除]
  definition: Breaking away concrete, plaster or tiles with a chisel or breaker.
  definitionZh: 以鑿或破碎機除去混凝土、批盪或瓷磚。
  related: [chasing, rectification]
- en: chasing
  zh: 開坑槽
  synonyms: [wall chasing]
  site: [鑿坑, 𠝹坑, 開坑]
  mainland: [开槽]
  definition: Cutting a groove in a wall or floor to conceal a pipe or conduit.
  definitionZh: 在牆身或地台開出坑槽以暗藏喉管或線管。
  related: [hacking, builders-work]
- en: coring
  zh: 鑽芯開孔
  synonyms: [core drilling, diamond coring]
  zhSynonyms: [鑽取芯樣]
  site: [鑽窿]
  mainland: [水钻开孔]
  definition: Cutting a round hole or sample from concrete with a hollow diamond bit.
  definitionZh: 以空心鑽石鑽頭在混凝土開圓孔或取樣。
  related: [drilling, builders-work]
- en: rework
  zh: 重做
  synonyms: [redo]
  site: [翻做, 做過]
  mainland: [返工]
  definition: Doing work again because it was wrong or rejected.
  definitionZh: 因工程出錯或不獲接納而重新再做。
  related: [abortive-work, workmanship]
- en: abortive work
  zh: 作廢工程
  synonyms: [abortive works]
  zhSynonyms: [白費工作]
  site: [白做]
  definition: Work already done that a later change makes useless.
  definitionZh: 因其後的改動而失去作用的已完成工作。
  related: [rework, revision]
- en: site clearance
  zh: 工地清理
  zhSynonyms: [地盤清理, 清理工地]
  site: [清場]
  mainland: [场地清理]
  definition: Removing vegetation, rubbish and obstructions before work starts.
  definitionZh: 動工前清除植物、垃圾及障礙物。
  related: [debris-removal, mobilisation]
- en: debris removal
  zh: 清運廢料
  synonyms: [cart away, carting away]
  site: [清泥頭, 倒泥頭]
  mainland: [垃圾清运]
  definition: Collecting rubble and waste and hauling it off site.
  definitionZh: 收集瓦礫及廢料並運離工地。
  related: [site-clearance, truck-driver]
- en: material delivery
  zh: 物料運送
  synonyms: [delivery]
  zhSynonyms: [送貨]
  site: [來料, 落貨, 到貨]
  mainland: [材料进场]
  definition: The arrival and unloading of materials at a site.
  definitionZh: 物料運抵工地及卸貨。
  related: [storekeeper, storage-area]
- en: manual handling
  zh: 體力處理操作
  synonyms: [manual handling operation, manual lifting]
  zhSynonyms: [人力提舉, 人手搬運]
  site: [搬料]
  definition: Lifting, carrying, pushing or pulling loads by bodily force.
  definitionZh: 以體力提舉、搬運、推動或拉動負荷物。
  related: [general-worker, double-handling]
- en: double handling
  zh: 二次搬運
  zhSynonyms: [重複搬運]
  definition: Moving materials a second time because they could not go straight to where they are used.
  definitionZh: 物料未能直接送到使用位置而須再次搬動。
  related: [storage-area, just-in-time-delivery]
- en: storage area
  zh: 物料存放區
  synonyms: [laydown area, storage yard]
  zhSynonyms: [貯物區]
  site: [料場]
  mainland: [材料堆场]
  definition: An area set aside for keeping materials until they are needed.
  definitionZh: 劃作存放待用物料的地方。
  related: [storekeeper, material-delivery]
- en: protection of finished work
  zh: 成品保護
  synonyms: [protection works]
  site: [做保護]
  definition: Covering completed work so that later trades do not damage it.
  definitionZh: 遮蓋已完成的工程，以免被後續工種損壞。
  related: [scratch, follow-on-trade]
- en: final cleaning
  zh: 完工清潔
  synonyms: [builder's clean]
  site: [大清潔]
  mainland: [开荒保洁]
  definition: The thorough cleaning of a building just before handover.
  definitionZh: 樓宇交付前的徹底清潔。
  related: [defects-list, demobilisation]
- en: builder's work
  zh: 建築配合工程
  abbreviations: [BWIC]
  synonyms: [builder's work in connection]
  mainland: [土建配合]
  definition: The holes, chases, plinths and making good that services installations need.
  definitionZh: 為配合機電安裝而進行的開孔、開坑、建造機座及修補工作。
  related: [chasing, coring, building-services-coordinator]
- en: workmanship
  zh: 施工質量
  zhSynonyms: [工藝, 造工]
  site: [手工]
  definition: The standard of skill and care evident in finished work.
  definitionZh: 已完成工程所反映的技藝及細緻程度。
  related: [mock-up, rework]
- en: cutting corners
  zh: 偷工減料
  synonyms: [shoddy work, jerry-building]
  definition: Omitting steps or using inferior materials to save time or money.
  definitionZh: 為節省時間或金錢而省略工序或使用劣質物料。
  related: [workmanship, rework]
- en: cut to size
  zh: 開料
  synonyms: [cutting to size]
  zhSynonyms: [裁切]
  mainland: [下料]
  definition: To cut boards, bars or other stock to the dimensions required.
  definitionZh: 把板材、鋼筋或其他材料裁成所需尺寸。
  related: [joiner, bar-bender-and-fixer]
- en: drilling
  zh: 鑽孔
  site: [鑽窿]
  mainland: [打孔]
  definition: Making holes with a rotating bit.
  definitionZh: 以旋轉鑽咀開孔。
  related: [coring, wall-plug]
- en: grinding
  zh: 打磨
  synonyms: [sanding]
  zhSynonyms: [磨平]
  definition: Smoothing or removing material with an abrasive.
  definitionZh: 以磨料把表面磨平或磨去多餘物料。
  related: [sandpaper, polished-finish]
- en: packing
  zh: 墊平
  synonyms: [shimming, packer]
  zhSynonyms: [墊片]
  site: [攝, 攝片]
  definition: Inserting thin pieces in a gap to bring a component to line and level.
  definitionZh: 在空隙插入薄片，使構件位置及水平正確。
  related: [levelling-up, alignment]
- en: levelling up
  zh: 找平
  synonyms: [making level]
  zhSynonyms: [調平]
  site: [較平水]
  definition: Bringing a surface or component to a true horizontal.
  definitionZh: 把表面或構件調整至水平。
  related: [screed, leveller]
- en: alignment
  zh: 對線
  synonyms: [lining up]
  zhSynonyms: [對齊, 校直]
  definition: Bringing components on to their intended line.
  definitionZh: 把構件調整至預定的線位。
  related: [levelling-up, out-of-plumb]
- en: rush work
  zh: 趕工
  synonyms: [rush job, catch-up work]
  site: [追進度]
  mainland: [抢工]
  definition: Working faster or longer to meet a deadline.
  definitionZh: 為趕及限期而加快或加時施工。
  related: [overtime, night-work]
- en: work front
  zh: 工作面
  synonyms: [workface]
  zhSynonyms: [施工面]
  mainland: [作业面]
  definition: An area that is available for a gang to work in.
  definitionZh: 可供工人小隊施工的範圍。
  related: [gang, follow-on-trade]
- en: follow-on trade
  zh: 後續工種
  synonyms: [following trade]
  site: [下手]
  mainland: [下道工序]
  definition: The trade that starts in an area once the previous one has finished.
  definitionZh: 待上一工種完成後才在同一範圍施工的工種。
  related: [work-front, protection-of-finished-work]
- en: request for inspection
  zh: 檢查申請
  abbreviations: [RISC, RISC form]
  synonyms: [request for inspection and survey check, inspection request]
  zhSynonyms: [檢查及測量申請表]
  mainland: [报验单]
  definition: A contractor's form asking the supervising staff to check work before it proceeds or is covered.
  definitionZh: 承建商要求監督人員在工程繼續或被遮蓋前進行檢查的表格。
  related: [inspector-of-works, digital-works-supervision-system]
- en: progress photo
  zh: 進度照片
  synonyms: [progress photograph, record photo]
  zhSynonyms: [工程進度相片]
  definition: A dated photograph recording the state of the works.
  definitionZh: 記錄工程狀況並註明日期的照片。
  related: [site-diary, site-meeting]
- en: start work
  zh: 開工
  synonyms: [clock in]
  site: [返工]
  mainland: [上工]
  definition: To begin the working day or a job.
  definitionZh: 開始一天的工作或某項工程。
  related: [knock-off, attendance-record]
- en: knock off
  zh: 收工
  synonyms: [finish work, clock out]
  site: [放工]
  mainland: [下班]
  definition: To stop work at the end of the day.
  definitionZh: 結束一天的工作。
  related: [start-work, overtime]
- en: tea break
  zh: 小休
  synonyms: [afternoon tea, rest break]
  zhSynonyms: [下午茶]
  site: [三點三]
  definition: A short rest, traditionally taken on site at a quarter past three.
  definitionZh: 短暫休息，地盤傳統上在下午三時十五分進行。
  related: [knock-off, start-work]
- en: overtime
  zh: 超時工作
  abbreviations: [OT]
  zhSynonyms: [加班]
  site: [開OT, 加鐘]
  definition: Time worked beyond normal hours, usually at a higher rate.
  definitionZh: 正常工時以外的工作，工資率通常較高。
  related: [night-work, daily-wage]
- en: night work
  zh: 夜間工程
  synonyms: [night shift]
  zhSynonyms: [夜間工作]
  site: [開夜, 夜更]
  mainland: [夜间施工]
  definition: Work done at night, commonly on roads and railways.
  definitionZh: 在晚間進行的工程，常見於道路及鐵路。
  related: [overtime, rush-work]
- en: rain stoppage
  zh: 因雨停工
  synonyms: [rained off]
  site: [落雨停工]
  definition: A halt in outdoor work because of rain.
  definitionZh: 因下雨而暫停戶外工作。
  related: [daily-wage, site-diary]
- en: daily wage
  zh: 日薪
  synonyms: [day rate, daily rate]
  zhSynonyms: [每日工資]
  site: [人工, 工錢]
  mainland: [日工资]
  definition: Pay calculated per day worked, the usual basis for site workers.
  definitionZh: 按工作日數計算的工資，是地盤工人常用的計薪方式。
  related: [piece-rate, man-day]
- en: piece rate
  zh: 件薪
  synonyms: [piecework]
  zhSynonyms: [按件計酬]
  site: [斷件計]
  mainland: [计件工资]
  definition: Pay calculated by the quantity of work completed.
  definitionZh: 按完成工作數量計算的工資。
  related: [daily-wage, labour-only-subcontractor]
- en: man-day
  zh: 工日
  synonyms: [person-day]
  zhSynonyms: [人日, 人工日]
  site: [工]
  definition: One worker's labour for one day, used to estimate and record manpower.
  definitionZh: 一名工人一天的工作量，用以估算及記錄人手。
  related: [daily-wage, attendance-record]
- en: casual worker
  zh: 臨時工
  synonyms: [casual employee, day labourer]
  zhSynonyms: [臨時僱員]
  site: [散工, 炒散]
  mainland: [零工]
  definition: A worker hired by the day or for a short period.
  definitionZh: 按日或短期受僱的工人。
  related: [monthly-paid-worker, industry-scheme]
- en: monthly-paid worker
  zh: 月薪工人
  synonyms: [permanent worker]
  site: [長工]
  definition: A worker in continuing employment on a monthly salary.
  definitionZh: 持續受僱並按月支薪的工人。
  related: [casual-worker, daily-wage]
- en: self-employed person
  zh: 自僱人士
  abbreviations: [SEP]
  synonyms: [self-employed]
  zhSynonyms: [自僱]
  definition: A person who works on their own account and not as an employee.
  definitionZh: 自行經營而非以僱員身分工作的人。
  related: [labour-only-subcontractor, mandatory-provident-fund]
- en: pay day
  zh: 發薪日
  synonyms: [wage payment]
  site: [出糧, 糧期]
  mainland: [发工资]
  definition: The day on which wages are paid.
  definitionZh: 支付工資的日子。
  related: [wage-arrears, daily-wage]
- en: wage arrears
  zh: 欠薪
  synonyms: [unpaid wages, arrears of wages]
  zhSynonyms: [拖欠工資]
  site: [拖糧]
  definition: Wages that are due but unpaid. A principal contractor can be liable for part of those owed by its subcontractors.
  definitionZh: 到期而未付的工資；總承判商可能須代償次承判商的部分欠薪。
  related: [labour-relations-officer, pay-day]
- en: attendance record
  zh: 出勤紀錄
  synonyms: [daily attendance record, timesheet]
  zhSynonyms: [出勤記錄]
  site: [打卡, 拍卡, 工數]
  mainland: [考勤记录]
  definition: A record of when each worker entered and left the site.
  definitionZh: 記載每名工人進出工地時間的紀錄。
  related: [site-pass, construction-workers-registration-card]
- en: site pass
  zh: 工地通行證
  synonyms: [site access card]
  site: [地盤證]
  mainland: [出入证]
  definition: A card issued by the contractor that allows a person on to a site.
  definitionZh: 承建商發出、准許持證人進入工地的證件。
  related: [attendance-record, watchman]
- en: construction workers registration card
  zh: 建造業工人註冊證
  synonyms: [worker registration card, CWR card]
  zhSynonyms: [工人註冊證, 註冊證]
  site: [工人證, 註冊卡]
  definition: The smart card showing a worker's registration and trade divisions, read on entry to a site.
  definitionZh: 載有工人註冊資料及工種分項的智能卡，進入工地時須拍卡。
  related: [construction-workers-registration-ordinance, attendance-record]
- en: Construction Workers Registration Ordinance
  zh: 建造業工人註冊條例
  abbreviations: [CWRO]
  synonyms: [Cap. 583]
  definition: The law requiring people who do construction work on site to be registered.
  definitionZh: 規定在工地進行建造工作的人必須註冊的法例。
  related: [designated-workers-for-designated-skills, construction-workers-registration-card]
- en: designated workers for designated skills
  zh: 專工專責
  abbreviations: [DWDS]
  definition: The rule that designated trade work is done only by workers registered for it, or under their instruction and supervision.
  definitionZh: 指定工種的工作只可由該工種的註冊技工進行，或在其指示及督導下進行的規定。
  related: [construction-workers-registration-ordinance, skilled-worker]
- en: trade test
  zh: 技能測試
  zhSynonyms: [工藝測試]
  site: [大工試, 大工牌]
  mainland: [职业技能鉴定]
  definition: The test by which a worker qualifies to register as skilled in a trade.
  definitionZh: 工人藉以取得某工種熟練技工註冊資格的測試。
  related: [intermediate-trade-test, skilled-worker]
- en: intermediate trade test
  zh: 中級工藝測試
  abbreviations: [ITT]
  site: [中工試, 中工牌]
  definition: The test by which a worker qualifies to register as semi-skilled in a trade.
  definitionZh: 工人藉以取得某工種半熟練技工註冊資格的測試。
  related: [trade-test, semi-skilled-worker]
- en: Mandatory Provident Fund
  zh: 強制性公積金
  abbreviations: [MPF]
  zhSynonyms: [強積金]
  definition: Hong Kong's compulsory retirement savings system, to which employers and employees contribute.
  definitionZh: 香港的強制退休儲蓄制度，由僱主及僱員供款。
  related: [industry-scheme, severance-payment]
- en: Industry Scheme
  zh: 行業計劃
  synonyms: [MPF Industry Scheme]
  zhSynonyms: [強積金行業計劃]
  definition: A provident fund scheme for construction and catering that lets casual employees keep one account between employers.
  definitionZh: 為建造業及飲食業而設的強積金計劃，臨時僱員轉換僱主時可沿用同一帳戶。
  related: [mandatory-provident-fund, casual-worker]
- en: imported labour
  zh: 輸入勞工
  synonyms: [imported worker, labour importation]
  site: [外勞]
  definition: Workers recruited from outside Hong Kong under a government scheme.
  definitionZh: 根據政府計劃從香港以外招聘的工人。
  related: [labour-shortage, illegal-worker]
- en: labour shortage
  zh: 勞工短缺
  synonyms: [manpower shortage]
  zhSynonyms: [人手短缺]
  site: [唔夠人]
  mainland: [用工荒]
  definition: A lack of enough workers to meet the demand in a trade.
  definitionZh: 某工種的工人數目不足以應付需求。
  related: [imported-labour, underemployment]
- en: underemployment
  zh: 就業不足
  zhSynonyms: [開工不足]
  site: [冇工開]
  definition: Having fewer days of work than a worker is willing to do.
  definitionZh: 工人可開工的日數少於其意願。
  related: [casual-worker, labour-shortage]
- en: illegal worker
  zh: 非法勞工
  site: [黑工]
  definition: A person working without the immigration permission to do so.
  definitionZh: 未獲入境條件准許而工作的人。
  related: [imported-labour, site-pass]
- en: dismissal
  zh: 解僱
  synonyms: [termination of employment, sacking]
  site: [炒魷魚, 炒人]
  mainland: [辞退]
  definition: An employer's ending of a worker's employment.
  definitionZh: 僱主終止工人的僱傭關係。
  related: [severance-payment, wage-arrears]
- en: severance payment
  zh: 遣散費
  synonyms: [redundancy payment]
  mainland: [经济补偿金]
  definition: A statutory payment to an eligible employee who is made redundant or laid off.
  definitionZh: 合資格僱員因裁員或停工而獲得的法定款項。
  related: [dismissal, mandatory-provident-fund]
- en: statutory holiday
  zh: 法定假日
  synonyms: [labour holiday]
  site: [勞工假]
  mainland: [法定节假日]
  definition: A holiday that the Employment Ordinance grants to all employees.
  definitionZh: 《僱傭條例》給予所有僱員的假日。
  related: [overtime, daily-wage]
- en: trade union
  zh: 工會
  synonyms: [labour union]
  zhSynonyms: [職工會]
  definition: An organisation of workers that represents them on pay and conditions.
  definitionZh: 就薪酬及工作條件代表工人的組織。
  related: [daily-wage, hong-kong-construction-association]
- en: labour-only subcontractor
  zh: 勞務分包商
  synonyms: [labour subcontractor]
  site: [包工不包料]
  mainland: [劳务分包, 包清工, 包工头]
  definition: A subcontractor that supplies workers while others provide the materials.
  definitionZh: 只提供工人、物料由他方供應的分包商。
  related: [gang, piece-rate]
- en: Registered Specialist Trade Contractors Scheme
  zh: 註冊專門行業承造商制度
  abbreviations: [RSTCS]
  definition: The Construction Industry Council's register of subcontractors that meet set standards in their trades.
  definitionZh: 建造業議會為符合所屬行業既定標準的分包商而設的註冊制度。
  related: [construction-industry-council, labour-only-subcontractor]
- en: building trades
  zh: 建造行業
  synonyms: [construction trades]
  site: [三行]
  definition: The construction crafts taken together. The Cantonese name, meaning three trades, is commonly taken to cover carpentry, wet trades and painting.
  definitionZh: 各建造工種的統稱；俗稱「三行」，一般指木工、泥水及油漆。
  related: [trade, wet-trades, lo-pan]
- en: paving block layer
  zh: 地磚鋪砌工
  synonyms: [paviour]
  definition: A worker who prepares the bed for paving blocks and lays and compacts them.
  definitionZh: 整理底層並鋪砌及壓實路磚的工人。
  related: [paving-block, mason]
- en: prestressing operative
  zh: 預應力工
  mainland: [张拉工]
  definition: A worker who installs, stresses and grouts prestressing tendons.
  definitionZh: 負責預應力鋼索的安裝、張拉及灌漿的工人。
  related: [post-tensioning, tendon]
- en: trackworker
  zh: 鋪軌工
  synonyms: [platelayer]
  mainland: [线路工]
  definition: A worker who lays and maintains railway track.
  definitionZh: 鋪設及保養鐵路軌道的工人。
  related: [permanent-way, rail]
- en: structural steel welder
  zh: 結構鋼材焊接工
  definition: A welder qualified by test to weld load-bearing steelwork.
  definitionZh: 通過測試、合資格焊接承重鋼結構的焊接工。
  related: [welder, welder-qualification-test]
- en: assistant engineer
  zh: 助理工程師
  abbreviations: [AE]
  definition: A junior engineer who works under an engineer, usually before gaining professional qualification.
  definitionZh: 在工程師指導下工作、通常尚未取得專業資格的初級工程師。
  related: [graduate-engineer, engineer]
- en: senior inspector of works
  zh: 高級工程督察
  abbreviations: [SIOW]
  definition: The senior site inspector who leads the inspectors and works supervisors on civil engineering works.
  definitionZh: 在土木工程中帶領工程督察及監工的高級工地人員。
  related: [inspector-of-works, resident-site-staff]
- en: surveyor
  zh: 測量師
  definition: A professional in land, quantity, building or general practice surveying.
  definitionZh: 從事土地測量、工料測量、建築測量或產業測量的專業人士。
  related: [quantity-surveyor, land-surveyor, building-surveyor, general-practice-surveyor]
- en: architectural firm
  zh: 建築師事務所
  synonyms: [architectural practice, architect's office]
  zhSynonyms: [建築師樓]
  site: [則樓]
  mainland: [建筑设计院]
  definition: A firm that provides architectural design and contract administration services.
  definitionZh: 提供建築設計及合約管理服務的公司。
  related: [architect, consultant]
- en: Institution of Civil Engineers
  zh: 英國土木工程師學會
  abbreviations: [ICE]
  definition: The British professional body for civil engineers, which has many members in Hong Kong.
  definitionZh: 英國的土木工程師專業團體，在香港有不少會員。
  related: [civil-engineer, chartered-engineer]
- en: Institution of Structural Engineers
  zh: 英國結構工程師學會
  abbreviations: [IStructE]
  definition: The British professional body for structural engineers, known for its membership examination in design.
  definitionZh: 英國的結構工程師專業團體，以其會員資格設計考試著稱。
  related: [structural-engineer, chartered-engineer]
- en: Chartered Institute of Building
  zh: 英國特許建造學會
  abbreviations: [CIOB]
  zhSynonyms: [特許建造學會]
  mainland: [英国皇家特许建造学会]
  definition: The British professional body for construction management.
  definitionZh: 英國的建造管理專業團體。
  related: [construction-manager, hong-kong-institute-of-construction-managers]
- en: Hong Kong Institute of Construction Managers
  zh: 香港營造師學會
  abbreviations: [HKICM]
  definition: The professional body for construction managers in Hong Kong.
  definitionZh: 香港建造管理人員的專業團體。
  related: [construction-manager, site-agent]
- en: Vocational Training Council
  zh: 職業訓練局
  abbreviations: [VTC]
  zhSynonyms: [職訓局]
  definition: The statutory body for vocational education, which runs technician courses and apprenticeship training.
  definitionZh: 提供職業教育、開辦技術員課程及學徒訓練的法定機構。
  related: [apprentice, hong-kong-institute-of-construction]
- en: manpower
  zh: 人手
  synonyms: [workforce]
  zhSynonyms: [人力, 勞動力]
  definition: The number of workers available for or employed on a job.
  definitionZh: 可供調配或受僱於某項工程的工人數目。
  related: [man-day, labour-shortage]
- en: work sequence
  zh: 施工次序
  synonyms: [sequence of works, construction sequence]
  zhSynonyms: [施工程序, 工序]
  mainland: [施工顺序]
  definition: The order in which operations are carried out.
  definitionZh: 各項施工作業進行的先後次序。
  related: [method-statement, follow-on-trade]
- en: concealed works
  zh: 隱蔽工程
  synonyms: [hidden works, covered-up work]
  definition: Work that later construction covers, and so must be inspected first.
  definitionZh: 會被其後工序遮蓋、因而須事先檢查的工程。
  related: [request-for-inspection, hold-point]
- en: Employment Ordinance
  zh: 僱傭條例
  synonyms: [Cap. 57]
  site: [勞工法例]
  definition: The main law on wages, leave, termination and other terms of employment.
  definitionZh: 規管工資、假期、終止僱傭及其他僱傭條件的主要法例。
  related: [statutory-holiday, severance-payment, wage-arrears]
- en: long service payment
  zh: 長期服務金
  abbreviations: [LSP]
  definition: A statutory payment to an eligible long-serving employee whose employment ends other than by redundancy, such as on dismissal or retirement.
  definitionZh: 長期受僱的合資格僱員因裁員以外的原因（例如遭解僱或年老退休）離職時獲得的法定款項。
  related: [severance-payment, employment-ordinance]
- en: payslip
  zh: 工資單
  synonyms: [pay slip, wage slip]
  site: [糧單]
  mainland: [工资条]
  definition: A statement of a worker's wages and deductions for one pay period.
  definitionZh: 列明工人某一工資期的工資及扣款的單據。
  related: [pay-day, daily-wage]
- en: Labour Importation Scheme for the Construction Sector
  zh: 建造業輸入勞工計劃
  definition: The Development Bureau's scheme under which main contractors apply for quotas to import workers in trades with a shortage.
  definitionZh: 發展局的計劃，總承建商可就人手短缺的工種申請配額輸入勞工。
  related: [imported-labour, labour-shortage]
- en: labour
  zh: 勞工
  zhSynonyms: [人工, 勞動力]
  mainland: [劳务]
  definition: The workers on a job, or the part of a price that pays for their time.
  definitionZh: 參與工程的工人，或價格中支付工人工時的部分。
  related: [labour-department, labour-shortage, labour-only-subcontractor]
- en: operator
  zh: 操作員
  zhSynonyms: [操作人員]
  site: [機手]
  definition: A worker trained, and often certified, to drive or control a particular machine.
  definitionZh: 受過訓練、通常須持證操作某類機械的工人。
  related: [plant-operator, crane-operator, excavator-operator]
- en: mechanic
  zh: 技工
  zhSynonyms: [機械技工]
  definition: A skilled worker who installs, services and repairs machines or building services equipment.
  definitionZh: 負責安裝、保養及修理機械或屋宇裝備的熟練工人。
  related: [air-conditioning-mechanic, plant-mechanic, lift-mechanic]
- en: inspector
  zh: 督察
  zhSynonyms: [檢驗人員]
  definition: A person who checks work on site for the client or an authority.
  definitionZh: 代表委託人或主管當局在地盤查驗工程的人員。
  related: [inspector-of-works, registered-inspector, building-services-inspector]
- en: employee
  zh: 僱員
  zhSynonyms: [員工]
  definition: A person who works for an employer under a contract of employment.
  definitionZh: 根據僱傭合約為僱主工作的人。
  related: [construction-worker, labour]
- en: training
  zh: 訓練
  zhSynonyms: [培訓]
  definition: Instruction and practice that give a worker the skills or the safety knowledge for a job.
  definitionZh: 使工人掌握工作技能或安全知識的教導及實習。
  related: [mandatory-basic-safety-training, competent-person]
- en: specialist contractor
  zh: 專門承建商
  zhSynonyms: [專業承建商]
  mainland: [专业承包商]
  definition: A contractor that carries out one category of specialised work, such as foundations or demolition.
  definitionZh: 承辦地基、拆卸等某一類專門工程的承建商。
  related: [contractor, subcontractor]
