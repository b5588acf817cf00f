chapter:
  en: Construction Sites (Safety) Regulations; CSSR; site safety; work at height; scaffolds; hoists; excavations; first aid
  zh: 建築地盤(安全)規例; 地盤安全; 工地安全; 施工現場安全; 高空工作; 棚架
provisions:
  s2:
    en: meaning of competent person; meaning of competent examiner; meaning of construction site; contractor responsible for site; main contractor or subcontractor; meaning of direct control; meaning of scaffold; meaning of hoist; meaning of safety belt
    zh: 合資格的人定義; 合資格檢驗員定義; 建築地盤定義; 負責地盤的承建商; 大判定二判負責; 直接控制定義; 棚架定義; 吊重機定義
  s3:
    en: which works site safety rules cover; all construction work; small jobs and renovation; scope
    zh: 地盤安全規例適用範圍; 所有建築工程; 小型裝修是否適用; 機械物料
  s4:
    en: exemption certificate; waiver of site safety requirement; special work method; not reasonably practicable
    zh: 豁免證明書; 申請豁免地盤安全規定; 特別施工方法; 處長批准
  s4A:
    en: minimum age on site; under 18; teenager summer job; apprentice; CIC trainee; young worker
    zh: 地盤最低年齡; 未滿18歲; 未成年做地盤; 暑期工; 註冊學徒; 建造業議會學員
  s5:
    en: material hoist weekly inspection; Form 1; hoist maintenance; anchoring and support; operator or competent person checks
    zh: 吊重機每週檢查; 物料架; 表格一; 保養維修; 錨固支承; 物料提升機
  s8:
    en: hoist driver's cabin; operator shelter; weather protection; clear view
    zh: 吊重機駕駛室; 操作員遮蔽; 擋風雨; 視野清晰
  s8A:
    en: when hoist cabin not needed; operator indoors; cabin exemption
    zh: 豁免吊重機駕駛室; 操作員在室內; 毋須駕駛艙
  s9:
    en: hoist drum and pulley; two turns of rope on drum; drum diameter; rope secured
    zh: 吊重機鼓及滑輪; 捲筒最少兩圈; 威也固定; 直徑
  s10:
    en: hoist brakes; winch brake; control lever lock; labelled switches; accidental operation
    zh: 吊重機制動器; 絞車煞掣; 控制桿鎖定; 開關標示; 防止誤觸
  s20:
    en: who may operate material hoist; trained hoist operator; signaller age 18; trainee under supervision
    zh: 邊個可以開吊重機; 受訓操作員; 訊號員年滿18歲; 學員受監督
  s31:
    en: hoistway enclosure; landing gates 2 metres high; keep gate closed; safety catch if rope fails; overrun device
    zh: 吊重機槽圍封; 閘門高度2米; 用後關閘; 斷纜防墜裝置; 防過捲
  s32:
    en: hoist controlled from one position; landing signals; operator cannot see cage; stop at floor
    zh: 吊重機單一操作位置; 樓層訊號; 操作員睇唔到機籠; 停層
  s33:
    en: hoist winch; dead man control; automatic brake on release; pawl and ratchet
    zh: 吊重機絞車; 放手自動煞停; 棘爪棘輪; 捲揚機
  s34:
    en: hoist safe working load marking; SWL sign; overloading hoist; no passengers notice
    zh: 吊重機安全操作負荷; 標明載重; 超載; 禁止載人告示
  s35:
    en: hoist test and thorough examination; every 6 months; Form 2; Form 3; registered professional engineer; after alteration or repair
    zh: 吊重機測試及徹底檢驗; 每6個月; 表格二; 表格三; 合資格檢驗員簽紙; 改裝大修後驗機
  s36:
    en: riding material hoist; no passengers; workers carried in goods hoist; prohibited
    zh: 吊重機禁止載人; 工人搭物料架; 物料提升機坐人; 貨籠載人
  s38:
    en: securing hoist load; loose bricks in skip; material falling from hoist platform; enclosed container; wheelbarrow on hoist
    zh: 吊重機負荷物繫穩; 散料磚塊; 防止物料墮下; 密封吊斗; 綁實貨物
  s38A:
    en: main contractor duty for safe workplace; identify work at height hazards; safe access and egress; unprotected edge or opening; keep people out of danger area
    zh: 大判確保工作地方安全; 總承建商; 找出高處工作危險; 安全進出通道; 樓邊洞口無圍欄; 禁止進入危險位置
  s38AA:
    en: subcontractor duty for safe workplace; contractor with direct control; work at height hazards; safe access; subbie liability
    zh: 判頭安全責任; 二判分判商; 直接控制工程; 高處工作危險; 安全進出口; 分包商
  s38B:
    en: fall prevention; working at height 2 metres or more; when guardrail or platform is required; edge protection; floor opening; lift shaft
    zh: 防止墮下; 高空工作2米; 幾高要圍欄工作台; 臨邊防護; 樓面洞口; 𨋢槽; 高處墜落
  s38C:
    en: provide scaffold or ladder; work out of reach from ground; safe means of support; can a ladder be used; above-ground work
    zh: 安全支持設施; 離地工作; 提供棚架或梯子; 可唔可以用梯; 登高作業
  s38D:
    en: scaffold design and maintenance; scaffold collapse; stable ladder; sound materials; bamboo or metal scaffold strength
    zh: 棚架構造及維修; 冧棚; 梯子穩固; 竹棚金屬棚物料強度; 腳手架穩定
  s38E:
    en: who may erect or dismantle scaffold; trained scaffolder; immediate supervision by competent person; altering scaffold; truss-out
    zh: 搭棚拆棚資格; 搭棚師傅; 受訓有經驗工人; 合資格的人直接監督; 改棚; 狗臂架吊棚; 架子工
  s38F:
    en: scaffold inspection; how often to check scaffolding; every 14 days; Form 5; competent person signs report; after typhoon or bad weather; before first use; keep report on site
    zh: 棚架檢查; 驗棚; 檢查次數; 每14天; 表格五; 合資格的人簽署報告; 打風後; 惡劣天氣後; 棚紙; 腳手架驗收
  s38G:
    en: bosun's chair ban; boatswain's chair; manual seat on rope; hanging seat for facade work
    zh: 禁用工作吊板; 吊櫈; 非動力吊椅; 座板式吊具; 外牆吊繩坐板
  s38H:
    en: safety net and harness instead of platform; defence to fall charge; platform impracticable; continuous anchorage; fall arrest standard
    zh: 安全網安全帶代替工作台; 墮下控罪免責辯護; 搭台不切實可行; 持續繫於繫穩物; 防墮裝備
  s38I:
    en: worker must wear harness; clip on; safety belt attached to anchor; not hooking up
    zh: 工人須佩戴安全帶; 扣安全帶; 繫於繫穩物; 唔扣帶; 全身式安全帶
  s39:
    en: trench shoring; excavation support; inspection every 7 days; Form 4; 1.2 metres deep; cave-in; earthworks
    zh: 挖掘工程安全; 掘坑支撐; 頂撐護土板; 每7天檢驗; 表格四; 1.2米; 冧泥; 基坑支護
  s40:
    en: fencing excavation; barrier round pit or trench; deeper than 2 metres; cover shaft opening
    zh: 挖掘處圍欄; 坑邊圍封; 深逾2米; 豎井地洞加蓋; 防跌落坑
  s41:
    en: spoil at trench edge; stacking material near excavation; plant near pit; surcharge collapse
    zh: 坑邊堆料; 泥頭放坑邊; 機械靠近挖掘邊緣; 基坑堆載塌方
  s41A:
    en: emergency escape from excavation; tunnel flooding; water inrush; shaft escape ladder
    zh: 挖掘處緊急逃生; 隧道水浸; 湧水; 豎井逃生通道
  s42:
    en: dust and fume control; respirator or mask; grinding and spraying; ventilation; silica dust
    zh: 防止吸入塵埃煙氣; 口罩呼吸器; 打磨噴油; 通風; 粉塵
  s43:
    en: eye protection; goggles; screens; flying particles; cutting and chipping
    zh: 保護眼睛; 護目鏡眼罩; 護屏; 碎屑飛濺; 切割打石
  s44:
    en: machine guarding; circular saw guard; dangerous moving parts; belts and flywheels; guard removed
    zh: 機械護罩; 風車鋸; 危險轉動部件; 傳動皮帶飛輪; 拆走護罩
  s45:
    en: who may drive site plant; excavator or bulldozer operator; trained and competent; under 18 banned; banksman age
    zh: 機動設備操作員; 揸挖泥機推土機; 受訓合資格機手; 未滿18歲不得操作; 訊號員年齡
  s46:
    en: young person cleaning machinery; running machine; dangerous parts; underage
    zh: 青年清潔機械; 機器運轉中; 危險部件; 未成年工人
  s47:
    en: electrical safety on site; live cable; overhead power lines; electric shock; isolate supply; crane near cable
    zh: 地盤用電安全; 帶電電纜; 架空電線; 觸電; 截電; 臨時用電
  s48:
    en: hard hat; safety helmet; who provides helmets; visitors must wear; entering site without helmet
    zh: 安全帽; 頭盔; 承建商提供; 訪客入地盤要戴帽; 冇戴安全帽
  s49:
    en: falling objects; throwing debris from height; catch fan; lowering scaffold materials; demolition flying debris
    zh: 高空墮物; 高處掟物料; 斜棚防護; 拆棚物料吊落; 拆卸碎片; 物體打擊
  s50:
    en: site lighting; night work; dark access; lighting at openings and lifting areas
    zh: 地盤照明; 夜間工作燈光; 通道太暗; 洞口及吊運區
  s51:
    en: protruding nails; timber with nails; sharp objects; stepping on nail
    zh: 凸出釘子; 木板有釘; 尖銳物件; 踩釘; 朝天釘
  s52:
    en: housekeeping; clear passageways; stacking materials safely; overloading floor; site storage
    zh: 工地整理; 通道暢通; 物料堆放; 樓面超重; 雜物阻路
  s52A:
    en: work over or near water; drowning; life jacket and lifebuoy; rescue equipment; marine works fencing
    zh: 防止遇溺; 水上近水工作; 救生衣救生圈; 拯救設備; 海事工程圍欄
  s53:
    en: no smoking on site; naked flame ban; flammable liquid; Commissioner's order
    zh: 地盤禁煙; 食煙; 禁止明火; 易燃液體; 處長命令
  s54:
    en: site fire escape; fire extinguishers; blocked exit; damaging fire equipment
    zh: 地盤走火通道; 滅火筒; 阻塞逃生途徑; 損壞消防設備
  s55:
    en: site toilets; washing facilities; separate male and female; latrines
    zh: 地盤廁所; 洗手設施; 男女分開; 衞生設備
  s56:
    en: notify Labour Department of commencement; within 7 days; construction work notification; under 6 weeks exempt; 10 workers or fewer; list subcontractors
    zh: 開工通知勞工處; 7天內呈報; 建築工程呈報; 少於6星期豁免; 不多於10名工人; 報開工
  s57:
    en: further details of notified work; 14 days to reply; Commissioner's written request
    zh: 補交工程資料; 14天內回覆; 勞工處書面要求
  s58:
    en: change in notified work; new subcontractor; update Labour Department within 7 days
    zh: 工程資料變更; 轉判頭; 7天內通知勞工處
  s59:
    en: notify completion to Labour Department; within 7 days; work finished
    zh: 完工通知勞工處; 竣工7天內; 報完工
  s60:
    en: meaning of person trained in first aid; first aider qualification; St John certificate; counting workers
    zh: 曾受急救訓練的人定義; 急救員資格; 聖約翰證書; 工人人數計算
  s61:
    en: how many first aid boxes; 5 or more workers; one per 50 workers; first aid kit marking; splints
    zh: 急救箱數量; 5名工人以上; 每50人一個; 藥箱標示; 夾板
  s62:
    en: who is in charge of first aid box; responsible team; names notice; available in working hours
    zh: 急救箱負責人; 負責小組; 張貼姓名告示; 工作時間當值
  s63:
    en: how many first aiders; 30 to 99 workers one; 100 or more two; trained first aider ratio
    zh: 急救員人數; 30至99人一名; 100人以上兩名; 地盤要幾多個急救員
  s64:
    en: stretcher; 50 or more workers; kept beside first aid box
    zh: 擔架; 擔架床; 50名工人以上; 放急救箱旁
  s65:
    en: first aid room; site clinic; exemption from first aid box rules; display notice
    zh: 急救室; 地盤醫療室; 豁免急救規定; 展示通知
  s66:
    en: drinking water; rest shelter; eating area; welfare facilities; shelter from rain
    zh: 飲用水; 休息處; 食飯地方; 福利設施; 避雨; 煮食爐
  s67:
    en: keep inspection reports; 6 years retention; records on site; produce certificates to officer
    zh: 保存檢查報告; 保留6年; 紀錄存放地盤; 出示證明書
  s67A:
    en: approved site safety forms; statutory forms; gazetted format
    zh: 認可表格; 地盤法定表格; 憲報公布
  s68:
    en: contractor penalties; fine for site safety breach; $400,000 and 12 months; fine for unsafe scaffold or fall; fine for no helmet; late notification; first aid breach
    zh: 承建商罰則; 違反地盤安全罰幾多; 罰款40萬監禁12個月; 棚架墮下違例; 沒有提供安全帽罰款; 漏報開工; 判頭坐監
  s69:
    en: worker endangering others; wilful unsafe act; horseplay; fine for workman
    zh: 工人故意危害安全; 危險行為; 地盤嬉戲; 工人罰款
  s70:
    en: false Form 5; signing without inspecting; examiner or competent person penalty; late report
    zh: 虛假檢查報告; 亂簽表格五; 冇驗就簽; 檢驗員合資格的人罰則; 遲交報告
  s71:
    en: worker fine for no harness; fine for not wearing helmet; hoist gate left open; smoking fine; $150,000
    zh: 工人唔戴安全帶罰款; 唔戴安全帽罰幾多; 沒有關吊重機閘; 違例吸煙; 15萬
  sch2:
    en: first aid box contents; kit checklist; dressings and bandages; eye bath
    zh: 急救箱物品; 藥箱清單; 敷料繃帶數量; 洗眼杯
  sch3:
    en: working platform specification; guardrail and toe board dimensions; gangway standards
    zh: 工作平台規格; 護欄踢腳板尺寸; 木板路標準; 安全設備規定
  sch3_s1:
    en: minimum platform width; 400 mm; gangway for materials 650 mm; walkway width
    zh: 工作台最少闊度; 400毫米; 運料通道650毫米; 橋板路幾闊
  sch3_s2:
    en: close boarding; gap between planks 25 mm; mesh deck openings; fully decked platform
    zh: 工作台密鋪; 板與板罅隙25毫米; 金屬網孔; 滿鋪腳手板
  sch3_s3:
    en: plank thickness and width; scaffold board 200 by 25 mm; overhang 150 mm; three supports
    zh: 橋板厚度闊度; 木板尺寸; 伸出不超過150毫米; 三個支點; 探頭板
  sch3_s4:
    en: floor opening cover; hole cover marked or fixed; void protection
    zh: 孔洞覆蓋物; 樓面窿蓋板; 標明或固定; 洞口防護
  sch3_s5:
    en: toe board height; kickboard; minimum 200 mm
    zh: 底護板高度; 踢腳板幾高; 擋腳板; 200毫米
  sch3_s6:
    en: guardrail height; top rail 900 to 1150 mm; mid rail 450 to 600 mm; handrail; railing
    zh: 護欄高度; 圍欄幾高; 頂欄900至1150毫米; 中欄450至600毫米; 防護欄杆
  sch3_s7:
    en: bamboo scaffold guardrail; two horizontal bamboos; 750 to 900 mm spacing
    zh: 竹棚護欄; 兩枝橫竹; 間距750至900毫米; 竹棚工作台例外
  sch3_s8:
    en: temporarily removing guardrail; moving materials; reinstate barrier; no toe board on stairs
    zh: 臨時拆圍欄; 上落物料; 盡快裝回; 樓梯毋須踢腳板
